//! Sign-in by emailed code, and the sessions that it creates.

pub mod session;
pub mod token;
