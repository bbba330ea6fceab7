//! Kaha's HTTP API.

pub mod auth;
pub mod blocking;
pub mod clock;
pub mod config;
pub mod error;
pub mod extract;
pub mod health;
pub mod images;
pub mod jobs;
pub mod mail;
pub mod membership;
pub mod middleware;
pub mod openapi;
pub mod person_summary;
pub mod problem;
pub mod rate_limit;
pub mod router;
pub mod spaces;
pub mod state;
pub mod text;
pub mod time_zone;
pub mod users;
