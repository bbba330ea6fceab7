use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestSpace,
    files::read_csv_column,
    ledger::{TODAY, build_sale, collect_values, merge_fields, parse_id},
    loans::build_debt,
    pay::{build_fixed_terms, build_profit_share},
};

/// A group with ₱10,000 of profit in March 2027, ₱11,000 in Cash and the partners Maria and Jun.
struct ShareFixture {
    group: TestSpace,
    cash_id: Uuid,
    jun_id: Uuid,
}

impl ShareFixture {
    async fn new(pool: PgPool) -> Self {
        let group = TestApp::new(pool).create_group().await;
        let cash_id = group.create_account("Cash", "cash", 100_000).await;
        group.create_entry(&build_sale(cash_id, 1_000_000)).await;
        let jun_id = group.create_person("Jun").await;
        Self {
            group,
            cash_id,
            jun_id,
        }
    }

    fn build_share(&self, amount: i64, [maria_rate, jun_rate]: [i32; 2]) -> Value {
        let partners = [
            (self.group.manager.person_id, maria_rate),
            (self.jun_id, jun_rate),
        ];
        build_profit_share(self.cash_id, amount, &partners)
    }

    async fn get_preview(&self, amount: i64, rates: &str) -> Value {
        let query = format!(
            "month=2027-03&amountCentavos={amount}&accountId={}&rates={rates}",
            self.cash_id
        );
        self.group
            .get_json(&format!("/profit-share-preview?{query}"))
            .await
    }
}

#[sqlx::test]
async fn a_share_pays_each_partner_and_leaves_profit_unchanged(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;

    let posting = group
        .post_profit_share(&fixture.build_share(600_000, [6_000, 4_000]))
        .await
        .assert_success();

    assert_eq!(
        collect_values(&posting["entries"], "/amountCentavos"),
        json!([360_000, 240_000])
    );
    assert_eq!(
        collect_values(&posting["entries"], "/person/name"),
        json!(["Maria", "Jun"])
    );
    assert_eq!(group.get_balance(fixture.cash_id).await, 500_000);
    assert_eq!(
        group.get_json("/reports").await["profitCentavos"],
        1_000_000
    );
}

#[sqlx::test]
async fn the_odd_centavo_is_the_same_in_the_preview_the_ledger_and_the_export(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;

    let preview = fixture.get_preview(10_001, "5000,5000").await;
    let posting = group
        .post_profit_share(&fixture.build_share(10_001, [5_000, 5_000]))
        .await
        .assert_success();
    let archive = group.manager.download_file(&group.path("/export")).await;

    assert_eq!(preview["payoutsCentavos"], json!([5_001, 5_000]));
    assert_eq!(
        collect_values(&posting["entries"], "/amountCentavos"),
        json!([5_001, 5_000])
    );
    assert_eq!(
        read_csv_column(&archive, "profit_shares.csv", "payout"),
        ["50.01", "50.00"]
    );
}

#[sqlx::test]
async fn a_payout_of_zero_has_a_line_but_no_entry(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;

    let posting = fixture
        .group
        .post_profit_share(&fixture.build_share(1, [4_000, 6_000]))
        .await
        .assert_success();

    let share = &fixture.group.get_json("/profit-shares").await["items"][0];
    assert_eq!(
        collect_values(&posting["entries"], "/person/name"),
        json!(["Jun"])
    );
    assert_eq!(
        collect_values(&share["payouts"], "/amountCentavos"),
        json!([0, 1])
    );
}

#[sqlx::test]
async fn the_preview_subtracts_pay_settled_against_loans_and_earlier_shares(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;
    group
        .create_loan(&build_debt(None, Some(fixture.jun_id), None, 150_000))
        .await;
    let rule_id = group
        .create_pay_rule(fixture.jun_id, &build_fixed_terms(150_000, "weekly", TODAY))
        .await;
    group
        .confirm_pay_day(rule_id, fixture.cash_id, 150_000)
        .await;
    group
        .create_profit_share(&fixture.build_share(600_000, [6_000, 4_000]))
        .await;

    assert_eq!(
        fixture.get_preview(300_000, "10000").await,
        json!({"payoutsCentavos": [300_000], "remainingProfitCentavos": -50_000, "remainingBalanceCentavos": 200_000})
    );
}

#[sqlx::test]
async fn a_share_counts_against_the_month_that_it_names(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let share = merge_fields(
        fixture.build_share(600_000, [6_000, 4_000]),
        json!({"month": "2027-02"}),
    );

    fixture.group.create_profit_share(&share).await;

    for (month, expected_centavos) in [("2027-02", -600_000), ("2027-03", 1_000_000)] {
        let profit = fixture
            .group
            .get_json(&format!("/shareable-profit?month={month}"))
            .await;
        assert_eq!(profit["undistributedCentavos"], expected_centavos);
    }
}

#[sqlx::test]
async fn rates_that_do_not_total_100_percent_are_refused(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;

    let response = fixture
        .group
        .post_profit_share(&fixture.build_share(100, [6_000, 3_999]))
        .await;

    assert_eq!(
        response.assert_problem(422, "rate_total_mismatch")["totalBasisPoints"],
        9_999
    );
}

#[sqlx::test]
async fn a_rate_out_of_range_or_a_repeated_partner_is_refused(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;

    for share in [
        fixture.build_share(100, [11_000, -1_000]),
        fixture.build_share(100, [i32::MAX, i32::MAX]),
        build_profit_share(fixture.cash_id, 100, &[(fixture.jun_id, 5_000); 2]),
    ] {
        fixture
            .group
            .post_profit_share(&share)
            .await
            .assert_invalid_field("partners");
    }
}

#[sqlx::test]
async fn funds_are_checked_on_the_sum_of_the_payouts(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;

    let response = fixture
        .group
        .post_profit_share(&fixture.build_share(1_200_000, [5_000, 5_000]))
        .await;

    assert_eq!(
        response.assert_problem(422, "insufficient_funds")["requiredCentavos"],
        1_200_000
    );
}

#[sqlx::test]
async fn undo_removes_every_payout_and_the_share(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;
    let share_id = group
        .create_profit_share(&fixture.build_share(600_000, [6_000, 4_000]))
        .await;

    group.undo_entry(share_id).await.assert_success();

    assert_eq!(group.get_balance(fixture.cash_id).await, 1_100_000);
    assert_eq!(group.get_json("/profit-shares").await["items"], json!([]));
}

#[sqlx::test]
async fn reversing_one_payout_reverses_the_share(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;
    let posting = group
        .post_profit_share(&fixture.build_share(600_000, [6_000, 4_000]))
        .await
        .assert_success();

    group
        .reverse_entry(parse_id(&posting["entries"][1]["id"]))
        .await
        .assert_success();

    assert_eq!(group.get_balance(fixture.cash_id).await, 1_100_000);
    assert_eq!(
        group.get_json("/shareable-profit").await["sharedCentavos"],
        0
    );
    assert_eq!(
        collect_values(
            &group.get_json("/profit-shares").await["items"],
            "/isReversed"
        ),
        json!([true])
    );
}

#[sqlx::test]
async fn the_last_split_is_that_of_the_latest_unreversed_share(pool: PgPool) {
    let fixture = ShareFixture::new(pool).await;
    let group = &fixture.group;
    group
        .create_profit_share(&fixture.build_share(100, [5_000, 5_000]))
        .await;
    group
        .create_profit_share(&fixture.build_share(100, [6_000, 4_000]))
        .await;
    let mistake_id = group
        .create_profit_share(&fixture.build_share(100, [9_000, 1_000]))
        .await;
    group.reverse_entry(mistake_id).await.assert_success();

    let profit = group.get_json("/shareable-profit").await;

    assert_eq!(
        collect_values(&profit["lastSplit"], "/rateBasisPoints"),
        json!([6_000, 4_000])
    );
}
