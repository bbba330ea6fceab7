//! The page of one person with the space, or of two people.

use std::collections::{BTreeMap, HashMap};

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    debt::Debt,
    pair::{LoanPair, PairBuilder},
    parties::Parties,
    store::{LoanRow, derive_debts, load_rows},
};
use crate::{
    cursor::{Cursor, EntryKey, PageQuery},
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    ledger::{EntrySummary, begin_snapshot, load_entry_summaries},
    membership::{CanView, Member},
    money::Centavos,
    person_summary::load_person_summaries,
    state::AppState,
};

const MAX_OPEN_LOANS_PER_DEBT: usize = 20;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct PairQuery {
    /// The other party. The default is the space.
    other_person_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PersonLoans {
    pair: LoanPair,
    /// On the first page, the next 20 loans that repayments settle in each direction.
    open_loans: Vec<LoanItem>,
    /// Loans and repayments, reversed ones included, newest first.
    history: Vec<LoanItem>,
    #[schema(value_type = Option<String>, required)]
    next_cursor: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoanItem {
    entry: EntrySummary,
    /// What the entry's borrower owed its lender just after it. Null for a reversed entry.
    #[schema(required)]
    balance_centavos: Option<Centavos>,
    /// What remains of a loan now. Zero for any other entry.
    outstanding_centavos: Centavos,
}

/// The derived figures of a pair's entries, by entry id.
struct Figures {
    balances: HashMap<Uuid, Centavos>,
    outstanding_amounts: HashMap<Uuid, Centavos>,
}

impl Figures {
    fn new(rows: &[LoanRow], debts: &BTreeMap<Parties, Debt>) -> Self {
        let mut running_balances: BTreeMap<Parties, Centavos> = BTreeMap::new();
        let balances = rows.iter().filter(|row| row.is_active).map(|row| {
            let balance = running_balances.entry(row.get_parties()).or_default();
            *balance += if row.is_loan { row.amount } else { -row.amount };
            // A repayment dated before its loan would show a negative debt.
            (row.id, (*balance).max(Centavos::ZERO))
        });
        let open_loans = debts.values().flat_map(|debt| &debt.open_loans);
        Self {
            balances: balances.collect(),
            outstanding_amounts: open_loans
                .map(|open| (open.loan.entry_id, open.outstanding))
                .collect(),
        }
    }

    async fn load_items(
        &self,
        connection: &mut PgConnection,
        space_id: Uuid,
        entry_ids: &[Uuid],
    ) -> ApiResult<Vec<LoanItem>> {
        let entries = load_entry_summaries(connection, space_id, entry_ids).await?;
        Ok(entries
            .into_iter()
            .map(|entry| LoanItem {
                balance_centavos: self.balances.get(&entry.id).copied(),
                outstanding_centavos: self
                    .outstanding_amounts
                    .get(&entry.id)
                    .copied()
                    .unwrap_or_default(),
                entry,
            })
            .collect())
    }
}

fn select_page(rows: &[LoanRow], page: &PageQuery) -> ApiResult<(Vec<Uuid>, Option<Cursor>)> {
    let bound = page.get_upper_bound();
    let mut keys: Vec<EntryKey> = rows
        .iter()
        .rev()
        .filter(|row| (row.date, row.sequence) < (bound.date, bound.sequence))
        .take(page.get_row_limit()? as usize)
        .map(|row| EntryKey {
            id: row.id,
            date: row.date,
            sequence: row.sequence,
        })
        .collect();
    let next_cursor = page.truncate_page(&mut keys);
    Ok((keys.iter().map(|key| key.id).collect(), next_cursor))
}

/// Get a person's loans and repayments with the space, or with another person
#[utoipa::path(get, path = "/spaces/{spaceId}/people/{personId}/loans", tag = "loans",
    params(PairQuery, PageQuery), responses((status = OK, body = PersonLoans)))]
pub(super) async fn get_person_loans(
    State(state): State<AppState>,
    member: Member<CanView>,
    Path((_space_id, person_id)): Path<(Uuid, Uuid)>,
    Query(query): Query<PairQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<PersonLoans>> {
    if query.other_person_id == Some(person_id) {
        return Err(ApiError::invalid_field(
            "otherPersonId",
            "must differ from personId",
        ));
    }
    let parties = Parties {
        lender_id: query.other_person_id,
        borrower_id: Some(person_id),
    };
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let mut rows = load_rows(&mut *snapshot, member.space_id, Some(person_id)).await?;
    rows.retain(|row| [parties, parties.swap_sides()].contains(&row.get_parties()));
    let debts = derive_debts(&rows);
    let builder = PairBuilder {
        member: &member,
        debts: &debts,
        people: &load_person_summaries(&mut *snapshot, member.space_id).await?,
    };
    let pair = builder.build_pair(parties).ok_or(ApiError::NotFound)?;

    let open_loan_ids: Vec<Uuid> = debts
        .values()
        .filter(|_| page.cursor.is_none())
        .flat_map(|debt| debt.open_loans.iter().take(MAX_OPEN_LOANS_PER_DEBT))
        .map(|open| open.loan.entry_id)
        .collect();
    let (history_ids, next_cursor) = select_page(&rows, &page)?;
    let figures = Figures::new(&rows, &debts);
    let open_loans = figures
        .load_items(&mut snapshot, member.space_id, &open_loan_ids)
        .await?;
    let history = figures
        .load_items(&mut snapshot, member.space_id, &history_ids)
        .await?;
    snapshot.commit().await?;
    Ok(Json(PersonLoans {
        pair,
        open_loans,
        history,
        next_cursor,
    }))
}
