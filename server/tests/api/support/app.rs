use std::{collections::HashMap, sync::Arc};

use axum_test::TestServer;
use kaha_server::{
    auth::session::create_session,
    clock::Clock,
    config::Config,
    membership::Role,
    router::build_router,
    spaces::{
        GroupPurpose,
        store::{NewSpace, activate_membership, insert_space},
    },
    state::AppState,
    time_zone::DEFAULT_TIME_ZONE,
    users::{Language, store::insert_user},
};
use sqlx::PgPool;
use uuid::Uuid;

use super::{Client, RecordingMailer, TestClock};

/// The required settings, plus `overrides` by environment variable name.
pub fn build_config(overrides: &[(&str, &str)]) -> anyhow::Result<Config> {
    let mut variables = HashMap::from([
        ("DATABASE_URL", "postgres://unused.invalid"),
        ("SMTP_URL", "smtp://unused.invalid"),
        ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
        ("PUBLIC_URL", "https://kaha.test"),
        ("REQUESTS_PER_MINUTE", "1000000"),
    ]);
    variables.extend(overrides.iter().copied());
    Config::from_variables(|name| variables.get(name).map(ToString::to_string))
}

pub struct TestApp {
    /// Sends requests with no token.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<TestClock>,
    pub mailer: Arc<RecordingMailer>,
}

pub struct TestSpace {
    pub id: Uuid,
    pub manager: Client,
}

impl TestSpace {
    /// Returns `/spaces/{id}` followed by `suffix`.
    pub fn path(&self, suffix: &str) -> String {
        format!("/spaces/{}{suffix}", self.id)
    }
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_settings(pool, &[])
    }

    pub fn with_settings(pool: PgPool, settings: &[(&str, &str)]) -> Self {
        let clock = Arc::new(TestClock::default());
        let mailer = Arc::new(RecordingMailer::default());
        let config = build_config(settings).unwrap();
        let state = AppState::new(config, pool.clone(), clock.clone(), mailer.clone()).unwrap();
        let server = Arc::new(TestServer::new(build_router(state.clone())));
        Self {
            server,
            state,
            pool,
            clock,
            mailer,
        }
    }

    /// Creates a signed-in user. "Ana" gets the address ana@example.com.
    pub async fn create_user(&self, nickname: &str) -> Client {
        let email = format!("{}@example.com", nickname.to_lowercase().replace(' ', "."));
        let address = email.clone().try_into().unwrap();
        let mut connection = self.pool.acquire().await.unwrap();
        let now = self.clock.now();
        let user_id = insert_user(
            &mut connection,
            &address,
            DEFAULT_TIME_ZONE,
            Language::En,
            now,
        )
        .await
        .unwrap();
        let (personal_space_id, person_id) = sqlx::query_as(
            "UPDATE users SET nickname = $2 FROM people
             WHERE users.id = $1 AND people.user_id = $1 RETURNING people.space_id, people.id",
        )
        .bind(user_id)
        .bind(nickname)
        .fetch_one(&mut *connection)
        .await
        .unwrap();
        let token = create_session(&mut *connection, &self.state, user_id)
            .await
            .unwrap();
        Client {
            server: self.server.clone(),
            token,
            user_id,
            email,
            person_id,
            personal_space_id,
        }
    }

    /// Creates the user "Ana" and returns her Personal space.
    pub async fn create_personal_space(&self) -> TestSpace {
        let manager = self.create_user("Ana").await;
        TestSpace {
            id: manager.personal_space_id,
            manager,
        }
    }

    /// Creates the business "Food Stall" and its manager "Maria".
    pub async fn create_group(&self) -> TestSpace {
        let owner = self.create_user("Maria").await;
        self.create_group_for(&owner, "Food Stall", GroupPurpose::Business)
            .await
    }

    pub async fn create_group_for(
        &self,
        owner: &Client,
        name: &str,
        purpose: GroupPurpose,
    ) -> TestSpace {
        let id = Uuid::new_v4();
        let space = NewSpace {
            id,
            owner_id: owner.user_id,
            name,
            purpose: Some(purpose),
            time_zone: DEFAULT_TIME_ZONE,
        };
        let mut transaction = self.pool.begin().await.unwrap();
        insert_space(&mut transaction, &space, self.clock.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        TestSpace {
            id,
            manager: self.add_member(id, owner, Role::Manage).await,
        }
    }

    /// Creates a user who is a member of `space`.
    pub async fn create_member(&self, space: &TestSpace, nickname: &str, role: Role) -> Client {
        let user = self.create_user(nickname).await;
        self.add_member(space.id, &user, role).await
    }

    /// Returns a client whose `person_id` is the user's person in `space_id`.
    pub async fn add_member(&self, space_id: Uuid, user: &Client, role: Role) -> Client {
        let mut connection = self.pool.acquire().await.unwrap();
        let person_id = activate_membership(
            &mut connection,
            space_id,
            user.user_id,
            role,
            self.clock.now(),
        )
        .await
        .unwrap();
        Client {
            person_id,
            ..user.clone()
        }
    }
}
