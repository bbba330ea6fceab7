//! The server is killed with SIGKILL while clients post, and they retry as the app's queue does.

use std::{
    io::{self, Write},
    sync::{Mutex, mpsc},
    thread,
};

use chrono::Utc;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ServerProcess, TestApp, TestSpace,
    ledger::{build_sale, merge_fields, parse_id},
};

const SPACE_COUNT: usize = 8;
const CLIENTS_PER_SPACE: usize = 2;
const POSTS_PER_CLIENT: usize = 625;
const POSTS_BETWEEN_KILLS: usize = 1_500;
const MAX_ATTEMPT_COUNT: usize = 20;

const SETTINGS: &[(&str, &str)] = &[
    ("REQUESTS_PER_MINUTE", "1000000"),
    ("DATABASE_POOL_SIZE", "8"),
    // Nothing reads the log, so a line for each request would fill its pipe.
    ("RUST_LOG", "kaha_server=info,kaha_server::middleware=off"),
];

struct Acknowledgement {
    entry_id: Uuid,
    was_retried: bool,
}

/// Posts a sale of ₱1.00 until the server acknowledges it, and never again after that.
fn post_sale(server: &Mutex<ServerProcess>, space: &TestSpace, cash_id: Uuid) -> Acknowledgement {
    let sale = merge_fields(build_sale(cash_id, 100), json!({"date": "2026-01-01"}));
    let body = sale.to_string();
    let request_line = format!("POST {}", space.path("/entries"));
    let headers = format!(
        "authorization: Bearer {}\r\ncontent-length: {}\r\n",
        space.manager.token,
        body.len()
    );
    for attempt_index in 0..MAX_ATTEMPT_COUNT {
        let mut stream = (server.lock().unwrap()).send_request_head(&request_line, &headers);
        let response = stream
            .write_all(body.as_bytes())
            .and_then(|()| io::read_to_string(stream))
            .unwrap_or_default();
        if response.starts_with("HTTP/1.1 200") {
            return Acknowledgement {
                entry_id: parse_id(&sale["id"]),
                was_retried: attempt_index > 0,
            };
        }
        let is_retryable = response.is_empty() || response.starts_with("HTTP/1.1 503");
        assert!(is_retryable, "unexpected response: {response}");
    }
    panic!("no acknowledgement after {MAX_ATTEMPT_COUNT} attempts");
}

fn post_sales_through_kills(pool: &PgPool, spaces: &[(TestSpace, Uuid)]) -> Vec<Acknowledgement> {
    let server = &Mutex::new(ServerProcess::with_settings(pool, SETTINGS));
    let (sender, receiver) = mpsc::channel();
    thread::scope(|scope| {
        for (space, cash_id) in spaces {
            for _ in 0..CLIENTS_PER_SPACE {
                let sender = sender.clone();
                scope.spawn(move || {
                    for _ in 0..POSTS_PER_CLIENT {
                        sender.send(post_sale(server, space, *cash_id)).unwrap();
                    }
                });
            }
        }
        drop(sender);

        let mut acknowledgements = Vec::new();
        for acknowledgement in receiver {
            acknowledgements.push(acknowledgement);
            if acknowledgements.len() % POSTS_BETWEEN_KILLS == 0 {
                // Requests in progress are cut off; new ones wait for the lock and the new port.
                let mut server = server.lock().unwrap();
                server.child.kill().unwrap();
                *server = ServerProcess::with_settings(pool, SETTINGS);
            }
        }
        acknowledgements
    })
}

#[sqlx::test]
async fn killing_the_server_loses_and_duplicates_no_acknowledged_entry(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    // The executable checks the sessions against the system clock.
    app.clock.set_time(&Utc::now().to_rfc3339());
    let mut spaces = Vec::new();
    for index in 0..SPACE_COUNT {
        let manager = app.create_user(&format!("Vendor {index}")).await;
        let id = manager.personal_space_id;
        let space = TestSpace { id, manager };
        let cash_id = space.create_account("Cash", "cash", 0).await;
        spaces.push((space, cash_id));
    }

    let acknowledgements = post_sales_through_kills(&pool, &spaces);

    assert!(acknowledgements.iter().any(|item| item.was_retried));
    let entry_ids: Vec<Uuid> = acknowledgements.iter().map(|item| item.entry_id).collect();
    let counts: (i64, i64) =
        sqlx::query_as("SELECT count(*), count(*) FILTER (WHERE id = ANY($1)) FROM entries")
            .bind(entry_ids)
            .fetch_one(&pool)
            .await
            .unwrap();
    assert_eq!(counts, (10_000, 10_000));
    for (space, cash_id) in &spaces {
        assert_eq!(space.get_balance(*cash_id).await, 125_000);
        let page = space.get_json("/entries").await;
        assert_eq!(page["totals"]["salesCentavos"], 125_000);
    }
}
