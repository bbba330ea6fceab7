//! Tests of the HTTP API against PostgreSQL, one module a topic.

pub mod support;

mod operation;
