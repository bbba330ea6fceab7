//! Kaha's HTTP API.

pub mod auth;
pub mod clock;
pub mod config;
pub mod error;
pub mod extract;
pub mod health;
pub mod mail;
pub mod membership;
pub mod openapi;
pub mod person_summary;
pub mod problem;
pub mod router;
pub mod spaces;
pub mod state;
pub mod text;
pub mod time_zone;
pub mod users;
