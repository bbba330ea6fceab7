use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, ResponseExt, TestApp, TestSpace};

pub struct TestInvite {
    pub id: String,
    pub token: String,
}

impl TestInvite {
    pub async fn preview_as(&self, user: &Client) -> TestResponse {
        user.get(&format!("/invites/{}", self.token)).await
    }

    pub async fn accept_as(&self, user: &Client) -> TestResponse {
        let path = format!("/invites/{}/accept", self.token);
        user.post(&path, &json!({})).await
    }
}

impl TestApp {
    /// Reads the token from the response's link, or from the email.
    pub async fn create_invite(&self, space: &TestSpace, request: Value) -> TestInvite {
        let invite = space
            .manager
            .post(&space.path("/invites"), &request)
            .await
            .assert_success();
        let text = match invite["link"].as_str() {
            Some(link) => link.to_owned(),
            None => self.mailer.get_last_email().text,
        };
        let (_, suffix) = text.split_once("https://kaha.test/join/").unwrap();
        TestInvite {
            id: invite["id"].as_str().unwrap().to_owned(),
            token: suffix.lines().next().unwrap().to_owned(),
        }
    }

    pub async fn invite_by_email(&self, space: &TestSpace, user: &Client) -> TestInvite {
        self.create_invite(space, json!({"kind": "email", "email": user.email}))
            .await
    }

    /// Returns the request's id.
    pub async fn create_join_request(&self, space: &TestSpace, user: &Client) -> String {
        let invite = self
            .create_invite(space, json!({"kind": "ask_to_join"}))
            .await;
        let acceptance = invite.accept_as(user).await.assert_success();
        acceptance["joinRequestId"].as_str().unwrap().to_owned()
    }

    /// Stores a placeholder photo for `user` and returns its id.
    pub async fn create_photo(&self, user: &Client) -> Uuid {
        sqlx::query_scalar("INSERT INTO photos VALUES (gen_random_uuid(), $1, 'jpeg') RETURNING id")
            .bind(user.user_id)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// Returns the tables in which some value contains `text`.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT tablename::text FROM pg_tables
             WHERE schemaname = 'public'
                 AND strpos(query_to_xml(format('TABLE %I', tablename), false, true, '')::text, $1) > 0
             ORDER BY 1",
        )
        .bind(text)
        .fetch_all(&self.pool)
        .await
        .unwrap()
    }
}

impl TestSpace {
    /// The same space, whose requests are sent by `caller`.
    pub fn with_caller(&self, caller: &Client) -> Self {
        Self {
            id: self.id,
            manager: caller.clone(),
        }
    }

    pub fn member_path(&self, member: &Client) -> String {
        self.path(&format!("/members/{}", member.person_id))
    }

    pub async fn remove_member(&self, member: &Client) {
        self.manager
            .delete(&self.member_path(member))
            .await
            .assert_success();
    }

    pub async fn create_person(&self, name: &str) -> Uuid {
        let id = Uuid::new_v4();
        let request = json!({"id": id, "name": name});
        self.manager
            .post(&self.path("/people"), &request)
            .await
            .assert_success();
        id
    }

    /// Returns `fields` of each person, in the order of their names.
    pub async fn list_people(&self, fields: &[&str]) -> Value {
        let people = self
            .manager
            .get(&self.path("/people"))
            .await
            .assert_success();
        select_fields(&people, fields)
    }
}

/// Maps an array of objects to an array of rows. A field may be a path such as `actor/name`.
pub fn select_fields(items: &Value, fields: &[&str]) -> Value {
    let select_row = |item: &Value| -> Value {
        let get_value = |field| {
            item.pointer(&format!("/{field}"))
                .cloned()
                .unwrap_or_default()
        };
        fields.iter().map(get_value).collect()
    };
    items.as_array().unwrap().iter().map(select_row).collect()
}
