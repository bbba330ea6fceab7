//! Sign-in by emailed code, and the sessions that it creates.

mod code;
mod code_email;
mod code_limits;
pub mod code_store;
mod handlers;
pub mod session;
pub mod token;

pub use handlers::routes;
