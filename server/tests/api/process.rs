//! Tests of the `kaha-server` executable.

use std::{
    io::{Read, Write},
    process::Command,
};

use sqlx::PgPool;

use crate::support::ServerProcess;

#[sqlx::test(migrations = false)]
async fn the_log_has_the_request_id_and_route_but_no_value_from_the_request(pool: PgPool) {
    let mut server = ServerProcess::start(&pool);

    let stream = server.send_request_head(
        "GET /photos/secret?search=secret",
        "authorization: Bearer secret\r\n",
    );

    let response = std::io::read_to_string(stream).unwrap();
    let record = server.wait_for_log("request finished");
    assert_eq!(record["status"], 401);
    assert_eq!(record["span"]["route"], "/photos/{photoId}");
    assert!(response.contains(record["span"]["request_id"].as_str().unwrap()));
    assert!(!record.to_string().contains("secret"));
}

#[cfg(unix)]
#[sqlx::test(migrations = false)]
async fn sigterm_lets_a_request_in_progress_finish(pool: PgPool) {
    let mut server = ServerProcess::start(&pool);
    let body = r#"{"email":"ana@example.com","code":"123456"}"#;
    let headers = format!("content-length: {}\r\nexpect: 100-continue\r\n", body.len());
    let mut stream = server.send_request_head("POST /auth/verify", &headers);
    // The interim response proves that the handler has started.
    stream
        .read_exact(&mut [0; "HTTP/1.1 100 Continue\r\n\r\n".len()])
        .unwrap();

    Command::new("sh")
        .args(["-c", &format!("kill -TERM {}", server.child.id())])
        .status()
        .unwrap();
    server.wait_for_log("stopping");
    stream.write_all(body.as_bytes()).unwrap();

    assert!(
        std::io::read_to_string(stream)
            .unwrap()
            .contains("code_expired")
    );
    assert!(server.child.wait().unwrap().success());
}
