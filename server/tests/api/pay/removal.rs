use serde_json::{Value, json};
use sqlx::PgPool;

use super::PayFixture;
use crate::support::{ResponseExt, ledger::parse_id, pay::build_profit_share};

#[sqlx::test]
async fn undo_restores_the_cash_and_the_debt_and_makes_the_pay_day_due_again(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(150_000).await;
    let posting_id = fixture.confirm_pay_day(rule_id, 150_000).await;

    fixture.group.undo_entry(posting_id).await.assert_success();

    let pay_day = fixture.group.find_due_pay_day(rule_id).await;
    assert_eq!(pay_day["payDate"], "2027-03-15");
    assert_eq!(pay_day["debtCentavos"], 150_000);
    assert_eq!(fixture.group.get_balance(fixture.cash_id).await, 1_000_000);
}

#[sqlx::test]
async fn reversing_the_deduction_reverses_the_whole_pay_day(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let group = &fixture.group;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.create_debt(150_000).await;
    let request = fixture.build_confirmation(rule_id, 150_000).await;
    let posting = group
        .post_pay_day(rule_id, "confirm", &request)
        .await
        .assert_success();

    group
        .reverse_entry(parse_id(&posting["entries"][1]["id"]))
        .await
        .assert_success();

    let pay_day = group.find_due_pay_day(rule_id).await;
    assert_eq!(pay_day["payDate"], "2027-03-15");
    assert_eq!(pay_day["debtCentavos"], 150_000);
    assert_eq!(group.get_balance(fixture.cash_id).await, 1_000_000);
    assert_eq!(group.get_json("/reports").await["paySettledCentavos"], 0);
    assert_eq!(group.get_json("/pay-history").await["items"], json!([]));
}

#[sqlx::test]
async fn an_earlier_pay_day_can_be_reversed_and_confirmed_again(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-02-16").await;
    let first_posting_id = fixture.confirm_pay_day(rule_id, 0).await;
    fixture.confirm_pay_day(rule_id, 0).await;
    fixture
        .group
        .reverse_entry(first_posting_id)
        .await
        .assert_success();

    fixture.confirm_pay_day(rule_id, 0).await;

    assert_eq!(fixture.group.find_due_pay_day(rule_id).await, Value::Null);
    assert_eq!(fixture.group.get_balance(fixture.cash_id).await, 200_000);
}

#[sqlx::test]
async fn reversing_either_duplicate_loan_leaves_the_pay_day_untouched(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let group = &fixture.group;
    let rule_id = fixture.create_salary("2027-03-01").await;
    let mut loan_ids = [
        fixture.create_debt(300_000).await,
        fixture.create_debt(300_000).await,
    ];
    fixture.confirm_pay_day(rule_id, 150_000).await;

    // The second pass reverses the later of the two loans.
    for index in [0, 1] {
        group.reverse_entry(loan_ids[index]).await.assert_success();

        assert_eq!(group.get_net_debt(fixture.cook.person_id).await, 150_000);
        assert_eq!(
            group.get_json("/pay-history").await["items"][0]["deductionCentavos"],
            150_000
        );
        loan_ids[1] = fixture.create_debt(300_000).await;
    }
}

#[sqlx::test]
async fn a_skipped_pay_day_can_be_made_due_again(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.skip_pay_day(rule_id, "2027-03-15").await;

    fixture
        .group
        .post_pay_day(rule_id, "restore", &json!({"payDate": "2027-03-15"}))
        .await
        .assert_success();

    assert_eq!(
        fixture.group.find_due_pay_day(rule_id).await["payDate"],
        "2027-03-15"
    );
}

#[sqlx::test]
async fn a_confirmed_pay_day_cannot_be_restored(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.confirm_pay_day(rule_id, 0).await;

    let response = fixture
        .group
        .post_pay_day(rule_id, "restore", &json!({"payDate": "2027-03-15"}))
        .await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn a_group_with_pay_days_and_profit_shares_is_deleted_with_its_last_member(pool: PgPool) {
    let fixture = PayFixture::new(pool).await;
    let group = &fixture.group;
    let rule_id = fixture.create_salary("2027-03-01").await;
    fixture.confirm_pay_day(rule_id, 0).await;
    let partners = [(fixture.cook.person_id, 10_000)];
    group
        .create_profit_share(&build_profit_share(fixture.cash_id, 100, &partners))
        .await;
    group.remove_member(&fixture.cook).await;

    group.manager.delete(&group.path("")).await.assert_success();

    assert_eq!(
        fixture
            .app
            .find_tables_containing(&group.id.to_string())
            .await,
        Vec::<String>::new()
    );
}
