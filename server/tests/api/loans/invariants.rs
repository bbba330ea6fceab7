//! Runs seeded random operations against a model of the unreversed loans and repayments.

use proptest::{
    prelude::*,
    strategy::ValueTree,
    test_runner::{Config, RngSeed, TestRunner},
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::Fixture;
use crate::support::{
    ledger::{build_expense, build_sale, merge_fields, parse_id},
    loans::build_debt,
};

const SEED: u64 = 2027;
const STEP_COUNT: usize = 200;

#[derive(Clone, Copy, Debug)]
enum Action {
    Lend,
    Repay,
    Offset,
    Reverse,
    Undo,
}

#[derive(Debug)]
struct Step {
    action: Action,
    /// Indexes of the lender and the borrower among the space, Ben and Liza.
    sides: (usize, usize),
    amount: i64,
    day: u32,
    due_day: Option<u32>,
    moves_account: bool,
    posting_index: prop::sample::Index,
}

fn generate_steps() -> Vec<Step> {
    use Action::*;
    let actions =
        prop::sample::select(vec![Lend, Lend, Repay, Repay, Repay, Offset, Reverse, Undo]);
    let sides = (0..3usize, 1..3usize).prop_map(|(lender, shift)| (lender, (lender + shift) % 3));
    let step = (
        actions,
        sides,
        1..5_000i64,
        1..=15u32,
        prop::option::of(1..=31u32),
        any::<bool>(),
        any::<prop::sample::Index>(),
    )
        .prop_map(
            |(action, sides, amount, day, due_day, moves_account, posting_index)| Step {
                action,
                sides,
                amount,
                day,
                due_day,
                moves_account,
                posting_index,
            },
        );
    let config = Config {
        rng_seed: RngSeed::Fixed(SEED),
        ..Config::default()
    };
    prop::collection::vec(step, STEP_COUNT)
        .new_tree(&mut TestRunner::new(config))
        .unwrap()
        .current()
}

/// The signed changes that one posting made to debts, by (lender index, borrower index).
type Changes = Vec<((usize, usize), i64)>;

/// The postings that are neither undone nor reversed.
#[derive(Clone, Default)]
struct Model(Vec<(Uuid, Changes)>);

impl Model {
    fn sum_outstanding(&self, sides: (usize, usize)) -> i64 {
        let changes = self.0.iter().flat_map(|(_, changes)| changes);
        changes
            .filter(|change| change.0 == sides)
            .map(|change| change.1)
            .sum()
    }

    fn has_negative_debt(&self) -> bool {
        (0..3).any(|lender| (0..3).any(|borrower| self.sum_outstanding((lender, borrower)) < 0))
    }
}

/// Sends the step's request. Returns its status and the model as it is if the server accepts it.
async fn send_step(
    fixture: &Fixture,
    parties: &[Option<Uuid>; 3],
    model: &Model,
    step: &Step,
) -> (u16, Model) {
    let Step { sides, amount, .. } = *step;
    let account_id =
        (step.moves_account && (sides.0 == 0 || sides.1 == 0)).then_some(fixture.cash_id);
    let body = merge_fields(
        build_debt(parties[sides.0], parties[sides.1], account_id, amount),
        json!({"date": format!("2027-03-{:02}", step.day)}),
    );
    let id = parse_id(&body["id"]);
    let mut next_model = model.clone();
    let request = match step.action {
        Action::Reverse | Action::Undo if !model.0.is_empty() => {
            let (posting_id, _) = next_model.0.remove(step.posting_index.index(model.0.len()));
            match step.action {
                Action::Undo => fixture.space.undo_entry(posting_id),
                _ => fixture.space.reverse_entry(posting_id),
            }
        }
        Action::Repay => {
            next_model.0.push((id, vec![(sides, -amount)]));
            fixture.space.post_repayment(&body)
        }
        Action::Offset => {
            next_model
                .0
                .push((id, vec![(sides, -amount), ((sides.1, sides.0), -amount)]));
            fixture
                .space
                .post_offset(&merge_fields(body, json!({"accountId": null})))
        }
        _ => {
            next_model.0.push((id, vec![(sides, amount)]));
            let due_date = step.due_day.map(|day| format!("2027-03-{day:02}"));
            fixture
                .space
                .post_loan(&merge_fields(body, json!({"dueDate": due_date})))
        }
    };
    (request.await.status_code().as_u16(), next_model)
}

fn find_outstanding(overview: &Value, lender_id: Option<Uuid>, borrower_id: Option<Uuid>) -> i64 {
    let sides = [json!(lender_id), json!(borrower_id)];
    let find_debt = |pair: &Value| {
        let (person_id, other_id) = (
            pair["person"]["id"].clone(),
            pair["otherPerson"]["id"].clone(),
        );
        let debt = if sides == [other_id.clone(), person_id.clone()] {
            "personDebt"
        } else if sides == [person_id, other_id] {
            "otherDebt"
        } else {
            return None;
        };
        pair[debt]["outstandingCentavos"].as_i64()
    };
    overview["openPairs"]
        .as_array()
        .unwrap()
        .iter()
        .find_map(find_debt)
        .unwrap_or(0)
}

#[sqlx::test]
async fn outstanding_is_principal_less_repayments_and_profit_never_changes(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let liza_id = fixture.space.create_person("Liza").await;
    let parties = [None, Some(fixture.ben.person_id), Some(liza_id)];
    fixture
        .space
        .create_entry(&build_sale(fixture.cash_id, 70_000))
        .await;
    fixture
        .space
        .create_entry(&build_expense(fixture.cash_id, 20_000))
        .await;
    let mut model = Model::default();

    for step in generate_steps() {
        let (status, next_model) = send_step(&fixture, &parties, &model, &step).await;
        assert_eq!(status == 422, next_model.has_negative_debt(), "{step:?}");
        if status != 422 {
            assert!((200..300).contains(&status), "{status} for {step:?}");
            model = next_model;
        }

        let overview = fixture.space.get_json("/loans").await;
        for sides in [(0, 1), (1, 0), (0, 2), (2, 0), (1, 2), (2, 1)] {
            let outstanding = find_outstanding(&overview, parties[sides.0], parties[sides.1]);
            assert_eq!(
                outstanding,
                model.sum_outstanding(sides),
                "{sides:?} after {step:?}"
            );
        }
        let home = fixture.space.get_json("/home").await;
        let profit_parts =
            ["salesCentavos", "incomeCentavos", "spendingCentavos"].map(|name| &home[name]);
        assert_eq!(profit_parts, [70_000, 0, 20_000], "after {step:?}");
    }
}
