//! Invites by email and QR code, and the join requests that an "ask to join" code creates.

mod acceptance;
mod email;
mod invitations;
mod join_requests;
mod management;
mod page;
pub mod store;
mod token;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;
pub use join_requests::JoinRequestStatus;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(management::list_invites, management::create_invite))
        .routes(routes!(management::revoke_invite))
        .routes(routes!(acceptance::preview_invite))
        .routes(routes!(acceptance::accept_invite))
        .routes(routes!(invitations::list_invitations))
        .routes(routes!(invitations::accept_invitation))
        .routes(routes!(invitations::decline_invitation))
        .routes(routes!(join_requests::list_join_requests))
        .routes(routes!(join_requests::approve_join_request))
        .routes(routes!(join_requests::deny_join_request))
        .routes(routes!(
            join_requests::get_own_join_request,
            join_requests::withdraw_join_request
        ))
        .routes(routes!(page::get_invite_page))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invite_kind", rename_all = "snake_case")]
pub enum InviteKind {
    /// Single-use, and bound to one address.
    Email,
    /// A single-use code that joins at once.
    OnePerson,
    /// A reusable code. Each use creates a join request.
    AskToJoin,
}
