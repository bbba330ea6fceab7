//! The Loans tab.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    pair::{LoanPair, PairBuilder},
    store::{derive_debts, load_debts, load_rows},
    totals::{LoanTotals, load_loan_totals},
};
use crate::{
    error::ApiResult,
    extract::{Json, Query},
    ledger::begin_snapshot,
    membership::{CanView, Member, Membership, Role},
    pending::PendingQuery,
    person_summary::load_person_summaries,
    spaces::SpaceKind,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct LoanOverview {
    totals: LoanTotals,
    /// The pairs with an open loan, earliest due date first, then the largest balance.
    open_pairs: Vec<LoanPair>,
    /// The pairs that have a history and no open loan, by name.
    settled_pairs: Vec<LoanPair>,
    /// In a Personal space, the caller's open debts in their groups. Otherwise empty.
    group_pairs: Vec<GroupLoanPair>,
    /// Those of `pendingIds` that the pairs already count.
    included_pending_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GroupLoanPair {
    space_id: Uuid,
    /// Read-only here, so its permissions are all false.
    pair: LoanPair,
}

/// Get who owes whom
#[utoipa::path(get, path = "/spaces/{spaceId}/loans", tag = "loans", params(PendingQuery),
    responses((status = OK, body = LoanOverview)))]
pub(super) async fn get_loans(
    State(state): State<AppState>,
    member: Member<CanView>,
    Query(pending): Query<PendingQuery>,
) -> ApiResult<Json<LoanOverview>> {
    let load_debts_and_included_ids = async {
        let mut snapshot = begin_snapshot(&state.pool).await?;
        let debts = load_debts(&mut *snapshot, member.space_id).await?;
        let included_ids = pending
            .load_included_ids(&mut snapshot, member.space_id)
            .await?;
        snapshot.commit().await?;
        Ok((debts, included_ids))
    };
    let ((debts, included_pending_ids), people, totals) = tokio::try_join!(
        load_debts_and_included_ids,
        load_person_summaries(&state.pool, member.space_id),
        load_loan_totals(&state.pool, member.space_id),
    )?;
    let builder = PairBuilder {
        member: &member,
        debts: &debts,
        people: &people,
    };
    let (settled_pairs, open_pairs) = builder
        .list_pairs()
        .into_iter()
        .partition(LoanPair::is_settled);
    let group_pairs = match member.space_kind {
        SpaceKind::Personal => load_group_pairs(&state.pool, &member).await?,
        SpaceKind::Group => Vec::new(),
    };
    Ok(Json(LoanOverview {
        totals,
        open_pairs,
        settled_pairs,
        group_pairs,
        included_pending_ids,
    }))
}

async fn load_group_pairs(pool: &PgPool, member: &Membership) -> ApiResult<Vec<GroupLoanPair>> {
    let groups = sqlx::query!(
        "SELECT space_id, person_id FROM memberships
         WHERE user_id = $1 AND status = 'active' AND space_id <> $2
           AND (EXISTS (SELECT FROM entries WHERE lender_person_id = memberships.person_id)
             OR EXISTS (SELECT FROM entries WHERE borrower_person_id = memberships.person_id))
         ORDER BY joined_at, space_id",
        member.user_id,
        member.space_id,
    )
    .fetch_all(pool)
    .await?;

    let viewer = Membership {
        role: Role::View,
        ..*member
    };
    let mut group_pairs = Vec::new();
    for group in groups {
        let rows = load_rows(pool, group.space_id, Some(group.person_id)).await?;
        let builder = PairBuilder {
            member: &viewer,
            debts: &derive_debts(&rows),
            people: &load_person_summaries(pool, group.space_id).await?,
        };
        let open_pairs = builder
            .list_pairs()
            .into_iter()
            .filter(|pair| !pair.is_settled());
        group_pairs.extend(open_pairs.map(|pair| GroupLoanPair {
            space_id: group.space_id,
            pair,
        }));
    }
    Ok(group_pairs)
}
