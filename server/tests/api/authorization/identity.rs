use super::{Access, Expectations, Fixture, MANAGE, VIEW};
use crate::support::TestApp;

pub const EXPECTATIONS: Expectations = &[
    ("check_health", Access::Public),
    ("check_readiness", Access::Public),
    ("request_code", Access::Public),
    ("verify_code", Access::Public),
    ("sign_out", Access::SignedIn),
    ("get_me", Access::SignedIn),
    ("update_me", Access::SignedIn),
    ("set_photo", Access::SignedIn),
    ("delete_photo", Access::SignedIn),
    ("list_time_zones", Access::SignedIn),
    ("list_spaces", Access::SignedIn),
    ("create_space", Access::SignedIn),
    ("get_photo", VIEW),
    ("update_space", MANAGE),
];

pub async fn create_records(app: &TestApp, fixture: &mut Fixture) {
    let photo_id = app.create_photo(&fixture.group.manager).await;
    fixture.set_parameter("photoId", photo_id);
}
