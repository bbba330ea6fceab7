use std::{
    io::{BufRead, BufReader, Lines, Write},
    net::TcpStream,
    process::{Child, ChildStdout, Command, Stdio},
};

use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

/// The `kaha-server` executable, on a free loopback port. Dropping it kills it.
pub struct ServerProcess {
    pub child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    address: String,
}

impl ServerProcess {
    pub fn start(pool: &PgPool) -> Self {
        Self::with_settings(pool, &[])
    }

    pub fn with_settings(pool: &PgPool, settings: &[(&str, &str)]) -> Self {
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
            .envs(settings.iter().copied())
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

    pub fn wait_for_log(&mut self, message: &str) -> Value {
        self.log_lines
            .by_ref()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap())
            .find(|record| record["message"] == message)
            .unwrap_or_else(|| panic!("the server exited before it logged `{message}`"))
    }

    pub fn send_request_head(&self, request_line: &str, headers: &str) -> TcpStream {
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
