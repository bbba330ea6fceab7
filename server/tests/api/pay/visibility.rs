use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::PayFixture;
use crate::support::{
    ResponseExt, files::read_csv_column, ledger::collect_values, pay::build_fixed_terms,
};

/// Cook and Dishwasher each get a rule, a confirmed pay day and a due one. Returns Dishwasher.
async fn create_team(fixture: &PayFixture) -> Uuid {
    let dishwasher_id = fixture.group.create_person("Dishwasher").await;
    for person_id in [fixture.cook.person_id, dishwasher_id] {
        let terms = build_fixed_terms(100_000, "semimonthly", "2027-02-16");
        let rule_id = fixture.group.create_pay_rule(person_id, &terms).await;
        fixture.confirm_pay_day(rule_id, 0).await;
    }
    dishwasher_id
}

#[sqlx::test]
async fn a_member_reads_only_their_own_rules_pay_days_and_history(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    create_team(&fixture).await;
    let group = fixture.group.with_caller(&fixture.cook);

    let payroll = group.get_json("/payroll").await;
    let history = group.get_json("/pay-history").await;

    for items in [&payroll["rules"], &payroll["duePayDays"], &history["items"]] {
        assert_eq!(collect_values(items, "/person/name"), json!(["Cook"]));
    }
}

#[sqlx::test]
async fn export_all_has_everyones_pay_only_for_a_manager(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    create_team(&fixture).await;
    let path = fixture.group.path("/export");

    let manager_archive = fixture.group.manager.download_file(&path).await;
    let cook_archive = fixture.cook.download_file(&path).await;

    for name in ["pay_rules.csv", "pay_days.csv"] {
        assert_eq!(
            read_csv_column(&manager_archive, name, "person"),
            ["Cook", "Dishwasher"]
        );
        assert_eq!(read_csv_column(&cook_archive, name, "person"), ["Cook"]);
    }
}

#[sqlx::test]
async fn linking_a_person_gives_the_member_their_rule(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let dishwasher_id = create_team(&fixture).await;
    let path = fixture.group.path(&format!("/people/{dishwasher_id}/link"));

    fixture
        .group
        .manager
        .post(&path, &json!({"memberPersonId": fixture.cook.person_id}))
        .await
        .assert_success();

    let payroll = fixture
        .group
        .with_caller(&fixture.cook)
        .get_json("/payroll")
        .await;
    assert_eq!(
        collect_values(&payroll["rules"], "/person/name"),
        json!(["Cook", "Cook"])
    );
}
