//! Tests of the `kaha-server` executable.

use std::{
    io::{BufRead, BufReader, Lines, Read, Write},
    net::TcpStream,
    process::{Child, ChildStdout, Command, Stdio},
};

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    address: String,
}

impl ServerProcess {
    fn start(pool: &PgPool) -> Self {
        let mut child = Command::new(env!("CARGO_BIN_EXE_kaha-server"))
            .env(
                "DATABASE_URL",
                pool.connect_options().to_url_lossy().as_str(),
            )
            .env("SMTP_URL", "smtp://unused.invalid")
            .env("JWT_SECRET", "a-test-secret-of-at-least-32-bytes")
            .env("PUBLIC_URL", "https://kaha.test")
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env_remove("RUST_LOG")
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let mut server = Self {
            child,
            log_lines,
            address: String::new(),
        };
        server.address = server.wait_for_log("listening")["address"]
            .as_str()
            .unwrap()
            .to_owned();
        server
    }

    fn wait_for_log(&mut self, message: &str) -> Value {
        self.log_lines
            .by_ref()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap())
            .find(|record| record["message"] == message)
            .unwrap_or_else(|| panic!("the server exited before it logged `{message}`"))
    }

    fn send_request_head(&self, request_line: &str, headers: &str) -> TcpStream {
        let mut stream = TcpStream::connect(&self.address).unwrap();
        write!(
            stream,
            "{request_line} HTTP/1.1\r\nhost: kaha.test\r\nconnection: close\r\n{headers}\r\n"
        )
        .unwrap();
        stream
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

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
