use std::collections::HashMap;

use axum_test::TestResponse;
use kaha_server::{membership::Role, spaces::GroupPurpose};
use serde_json::json;
use uuid::Uuid;

use super::Operation;
use crate::support::{Client, TestApp, TestSpace};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Caller {
    Anonymous,
    NonMember,
    Invited,
    Requested,
    /// A former manager.
    Removed,
    Member(Role),
}

impl Caller {
    pub const ALL: [Self; 8] = [
        Self::Anonymous,
        Self::NonMember,
        Self::Invited,
        Self::Requested,
        Self::Removed,
        Self::Member(Role::View),
        Self::Member(Role::Add),
        Self::Member(Role::Manage),
    ];
}

/// A group, a user for each caller, and a value for each request parameter.
pub struct Fixture {
    pub group: TestSpace,
    clients: Vec<(Caller, Client)>,
    parameters: HashMap<&'static str, String>,
}

/// Nicknames are unique, because one database holds many fixtures.
async fn create_unique_user(app: &TestApp) -> Client {
    app.create_user(&Uuid::new_v4().simple().to_string()[..16])
        .await
}

impl Fixture {
    pub async fn new(app: &TestApp) -> Self {
        let group = app
            .create_group_for(
                &create_unique_user(app).await,
                "Food Stall",
                GroupPurpose::Business,
            )
            .await;
        let mut clients = vec![(Caller::Member(Role::Manage), group.manager.clone())];
        for caller in [Caller::NonMember, Caller::Invited, Caller::Requested] {
            clients.push((caller, create_unique_user(app).await));
        }
        for (caller, role) in [
            (Caller::Removed, Role::Manage),
            (Caller::Member(Role::View), Role::View),
            (Caller::Member(Role::Add), Role::Add),
        ] {
            clients.push((
                caller,
                app.add_member(group.id, &create_unique_user(app).await, role)
                    .await,
            ));
        }
        let parameters = HashMap::from([("spaceId", group.id.to_string())]);
        Self {
            group,
            clients,
            parameters,
        }
    }

    pub fn get_client(&self, caller: Caller) -> &Client {
        let (_, client) = self.clients.iter().find(|(key, _)| *key == caller).unwrap();
        client
    }

    pub fn get_parameter(&self, name: &str) -> &str {
        &self.parameters[name]
    }

    /// Sets the value of the path or query parameter `name` in every operation.
    pub fn set_parameter(&mut self, name: &'static str, value: impl ToString) {
        self.parameters.insert(name, value.to_string());
    }

    pub async fn send_request(
        &self,
        app: &TestApp,
        operation: &Operation,
        caller: Caller,
    ) -> TestResponse {
        let mut path = operation.path.clone();
        let mut query = HashMap::new();
        for parameter in operation
            .parameters
            .iter()
            .filter(|parameter| parameter["required"] == true)
        {
            let name = parameter["name"].as_str().unwrap();
            let value = self
                .parameters
                .get(name)
                .unwrap_or_else(|| panic!("no `create_records` sets the parameter `{name}`"));
            if parameter["in"] == "path" {
                path = path.replace(&format!("{{{name}}}"), value);
            } else {
                query.insert(name, value);
            }
        }
        let method = operation.method.clone();
        let request = match caller {
            Caller::Anonymous => app.server.method(method, &path),
            _ => self.get_client(caller).request(method, &path),
        };
        request.add_query_params(query).json(&json!({})).await
    }
}
