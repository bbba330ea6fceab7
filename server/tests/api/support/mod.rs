mod app;
mod client;
mod fakes;

pub use app::{TestApp, TestSpace, build_config};
pub use client::{Client, ResponseExt};
pub use fakes::{RecordingMailer, TestClock};
