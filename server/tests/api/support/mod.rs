mod app;
pub mod bills;
mod client;
pub mod clubs;
mod fakes;
pub mod files;
mod groups;
pub mod ledger;
pub mod loans;
pub mod pay;
pub mod receipts;
mod server_process;
pub mod simulation;

pub use app::{TestApp, TestSpace, build_config};
pub use client::{Client, ResponseExt};
pub use fakes::{RecordingMailer, TestClock};
pub use groups::select_fields;
pub use server_process::ServerProcess;
