use kaha_server::membership::Role;
use serde_json::json;

use super::{ADD, Access, Caller, Expectations, Fixture, MANAGE, VIEW};
use crate::support::TestApp;

pub const EXPECTATIONS: Expectations = &[
    ("get_invite_page", Access::Public),
    ("preview_invite", Access::SignedIn),
    ("accept_invite", Access::SignedIn),
    ("list_invitations", Access::SignedIn),
    ("get_deletion_plan", Access::SignedIn),
    ("delete_me", Access::SignedIn),
    ("accept_invitation", Access::Only(&[Caller::Invited])),
    ("decline_invitation", Access::Only(&[Caller::Invited])),
    ("get_own_join_request", Access::Only(&[Caller::Requested])),
    ("withdraw_join_request", Access::Only(&[Caller::Requested])),
    ("list_people", VIEW),
    ("leave_group", VIEW),
    ("create_person", ADD),
    ("rename_person", MANAGE),
    ("link_person", MANAGE),
    ("set_member_role", MANAGE),
    ("remove_member", MANAGE),
    ("delete_group", MANAGE),
    ("list_activity", MANAGE),
    ("list_invites", MANAGE),
    ("create_invite", MANAGE),
    ("revoke_invite", MANAGE),
    ("list_join_requests", MANAGE),
    ("approve_join_request", MANAGE),
    ("deny_join_request", MANAGE),
];

pub async fn create_records(app: &TestApp, fixture: &mut Fixture) {
    let group = &fixture.group;
    group
        .remove_member(fixture.get_client(Caller::Removed))
        .await;
    let invite = app
        .invite_by_email(group, fixture.get_client(Caller::Invited))
        .await;
    let request_id = app
        .create_join_request(group, fixture.get_client(Caller::Requested))
        .await;
    let code = app
        .create_invite(group, json!({"kind": "one_person"}))
        .await;
    let person_id = fixture.get_client(Caller::Member(Role::Add)).person_id;
    fixture.set_parameter("inviteId", invite.id);
    fixture.set_parameter("joinRequestId", request_id);
    fixture.set_parameter("token", code.token);
    fixture.set_parameter("personId", person_id);
}
