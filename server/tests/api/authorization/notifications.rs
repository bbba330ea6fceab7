use super::{Access, Caller, Expectations, Fixture, VIEW};
use crate::support::ResponseExt;

pub const EXPECTATIONS: Expectations = &[
    // The socket authenticates in its first message; `notifications::live` tests that.
    ("open_live_socket", Access::Public),
    ("get_alerts", Access::SignedIn),
    ("list_notifications", Access::SignedIn),
    ("mark_all_notifications_read", Access::SignedIn),
    ("mark_notification_read", Access::Only(&[Caller::Invited])),
    ("set_group_muted", VIEW),
];

pub async fn create_records(fixture: &mut Fixture) {
    let invitee = fixture.get_client(Caller::Invited);
    let page = invitee.get("/me/notifications").await.assert_success();
    fixture.set_parameter("notificationId", page["items"][0]["id"].as_str().unwrap());
}
