//! Authorization. A handler takes `Member<CanView>`, `Member<CanAdd>` or `Member<CanManage>`.

use std::{marker::PhantomData, ops::Deref};

use axum::{
    RequestPartsExt,
    extract::{FromRequestParts, RawPathParams},
    http::request::Parts,
};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::token::get_bearer_token,
    error::{ApiError, ApiResult},
    live::{Scope, record_write_scope},
    spaces::{GroupPurpose, SpaceKind},
    state::AppState,
    time_zone::parse_stored_time_zone,
};

/// What a member may do. Each role includes the ones before it.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum Role {
    View,
    Add,
    Manage,
}

/// The caller's active membership, with the facts about the space that most handlers need.
#[derive(Clone, Copy, Debug)]
pub struct Membership {
    pub space_id: Uuid,
    pub user_id: Uuid,
    pub person_id: Uuid,
    pub role: Role,
    pub space_kind: SpaceKind,
    pub purpose: Option<GroupPurpose>,
    pub time_zone: Tz,
    /// The time of the request.
    pub now: DateTime<Utc>,
    /// The date of `now` in the space's time zone.
    pub today: NaiveDate,
}

impl Membership {
    /// Fails with 401 for an invalid session, then with 404 for a missing space or a non-member.
    pub async fn load(
        state: &AppState,
        session_id: Uuid,
        space_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        let now = state.clock.now();
        let row = sqlx::query!(
            r#"SELECT sessions.user_id, memberships.person_id AS "person_id?",
                      memberships.role AS "role?: Role", spaces.kind AS "kind?: SpaceKind",
                      spaces.purpose AS "purpose?: GroupPurpose", spaces.time_zone AS "time_zone?"
               FROM sessions
               LEFT JOIN memberships ON memberships.user_id = sessions.user_id
                   AND memberships.space_id = $2 AND memberships.status = 'active'
               LEFT JOIN spaces ON spaces.id = memberships.space_id
               WHERE sessions.id = $1 AND sessions.expires_at > $3"#,
            session_id,
            space_id,
            now,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthorized)?;

        let (Some(space_id), Some(person_id), Some(role), Some(space_kind), Some(time_zone)) =
            (space_id, row.person_id, row.role, row.kind, row.time_zone)
        else {
            return Err(ApiError::NotFound);
        };
        let time_zone = parse_stored_time_zone(&time_zone)?;
        Ok(Self {
            space_id,
            user_id: row.user_id,
            person_id,
            role,
            space_kind,
            purpose: row.purpose,
            time_zone,
            now,
            today: now.with_timezone(&time_zone).date_naive(),
        })
    }

    pub fn is_manager(&self) -> bool {
        self.role == Role::Manage
    }

    pub fn require_role(&self, minimum: Role) -> ApiResult<()> {
        (self.role >= minimum)
            .then_some(())
            .ok_or(ApiError::Forbidden)
    }

    pub fn require_group(&self) -> ApiResult<()> {
        (self.space_kind == SpaceKind::Group)
            .then_some(())
            .ok_or(ApiError::GroupRequired)
    }
}

pub trait MinimumRole {
    const ROLE: Role;
}

pub struct CanView;
pub struct CanAdd;
pub struct CanManage;

impl MinimumRole for CanView {
    const ROLE: Role = Role::View;
}

impl MinimumRole for CanAdd {
    const ROLE: Role = Role::Add;
}

impl MinimumRole for CanManage {
    const ROLE: Role = Role::Manage;
}

/// Finds the space that a request addresses.
pub trait SpaceLocator {
    fn find_space_id(
        parts: &mut Parts,
        state: &AppState,
    ) -> impl Future<Output = ApiResult<Option<Uuid>>> + Send;
}

/// Reads the `{spaceId}` path parameter.
pub struct SpaceInPath;

impl SpaceLocator for SpaceInPath {
    async fn find_space_id(parts: &mut Parts, _: &AppState) -> ApiResult<Option<Uuid>> {
        Ok(find_path_id(parts, "spaceId").await)
    }
}

/// Returns `None` when the path parameter `name` is not a UUID.
pub async fn find_path_id(parts: &mut Parts, name: &str) -> Option<Uuid> {
    let parameters = parts.extract::<RawPathParams>().await.ok()?;
    let (_, value) = parameters.iter().find(|(key, _)| *key == name)?;
    value.parse().ok()
}

/// Extracts a [`Membership`] with at least the role `R` in the space that `L` finds.
pub struct Member<R, L = SpaceInPath>(Membership, PhantomData<fn() -> (R, L)>);

impl<R, L> Deref for Member<R, L> {
    type Target = Membership;

    fn deref(&self) -> &Membership {
        &self.0
    }
}

impl<R: MinimumRole, L: SpaceLocator> FromRequestParts<AppState> for Member<R, L> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers)?;
        let session_id = state.token_keys.verify_token(token)?;
        let space_id = L::find_space_id(parts, state).await?;
        let membership = Membership::load(state, session_id, space_id).await?;
        membership.require_role(R::ROLE)?;
        record_write_scope(parts, Scope::Space(membership.space_id), session_id);
        Ok(Self(membership, PhantomData))
    }
}
