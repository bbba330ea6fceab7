use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse, TestServer};
use serde_json::Value;
use uuid::Uuid;

/// A signed-in user. Requests carry their bearer token.
#[derive(Clone)]
pub struct Client {
    pub(super) server: Arc<TestServer>,
    pub token: String,
    pub user_id: Uuid,
    pub email: String,
    /// The user's person in the space that the builder put them in.
    pub person_id: Uuid,
    pub personal_space_id: Uuid,
}

impl Client {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str, body: &Value) -> TestRequest {
        self.request(Method::POST, path).json(body)
    }

    pub fn put(&self, path: &str, body: &Value) -> TestRequest {
        self.request(Method::PUT, path).json(body)
    }

    pub fn patch(&self, path: &str, body: &Value) -> TestRequest {
        self.request(Method::PATCH, path).json(body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }
}

pub trait ResponseExt {
    /// Asserts a 2xx status and returns the JSON body, or `Null` when there is none.
    fn assert_success(&self) -> Value;

    /// Asserts the problem's status and code, and returns its body.
    fn assert_problem(&self, status: u16, code: &str) -> Value;

    /// Asserts a 422 `invalid_field` problem at `field`.
    fn assert_invalid_field(&self, field: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn assert_success(&self) -> Value {
        self.assert_status_success();
        if self.as_bytes().is_empty() {
            Value::Null
        } else {
            self.json()
        }
    }

    #[track_caller]
    fn assert_problem(&self, status: u16, code: &str) -> Value {
        assert_eq!(self.status_code().as_u16(), status, "body: {}", self.text());
        assert_eq!(self.content_type(), "application/problem+json");
        let problem: Value = self.json();
        assert_eq!(problem["code"], code, "body: {problem}");
        problem
    }

    #[track_caller]
    fn assert_invalid_field(&self, field: &str) {
        assert_eq!(self.assert_problem(422, "invalid_field")["field"], field);
    }
}
