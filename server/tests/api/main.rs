//! Tests of the HTTP API against PostgreSQL, one module a topic.

pub mod support;

mod account_deletion;
mod activity;
mod authorization;
mod bills;
mod crash_recovery;
mod cross_space;
mod exports;
mod group_limits;
mod invite_emails;
mod invites;
mod join_requests;
mod ledger;
mod loans;
mod members;
mod notifications;
mod operation;
mod pay;
mod people;
mod process;
mod profile;
mod profit_shares;
mod receipts;
mod reports;
mod savings_clubs;
mod sign_in;
mod spaces;
mod worked_month;
