//! Tests of the HTTP API against PostgreSQL, one module a topic.

pub mod support;

mod operation;
mod process;
mod profile;
mod sign_in;
mod spaces;
