//! Creates, changes and ends pay rules.

use axum::{extract::State, http::StatusCode};
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    rule::iter_periods_after,
    store::{load_rule, load_rules},
    terms::{PayTerms, PayType},
};
use crate::{
    dates::check_date_range,
    error::{ApiError, ApiResult},
    extract::{Json, Path, Query},
    ledger::begin_locked,
    membership::{CanManage, Member},
    people::{PersonKind, store::load_people},
    problem::OnConstraint,
    schedule::{Frequency, Schedule},
    state::AppState,
    versions::build_version_conflict,
};

const MAX_ACTIVE_RULE_COUNT: i64 = 200;
const PREVIEW_DATE_COUNT: usize = 3;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CreatePayRuleRequest {
    /// The client id. A retry with the same content adds nothing.
    id: Uuid,
    /// A member or a person with only a name. One person can have several rules.
    person_id: Uuid,
    terms: PayTerms,
}

/// Add a pay rule
///
/// The start date is at most 12 months before today.
#[utoipa::path(post, path = "/spaces/{spaceId}/pay-rules", tag = "pay", responses((status = NO_CONTENT)))]
pub(super) async fn create_pay_rule(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Json(request): Json<CreatePayRuleRequest>,
) -> ApiResult<StatusCode> {
    let CreatePayRuleRequest {
        id,
        person_id,
        terms,
    } = request;
    member.require_group()?;
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let rules = load_rules(&mut *transaction, member.space_id, None).await?;
    let is_retry = rules
        .iter()
        .any(|rule| (rule.id, rule.person_id, rule.terms) == (id, person_id, terms));
    if is_retry {
        return Ok(StatusCode::NO_CONTENT);
    }
    terms.check_value()?;
    terms.check_start_date(member.today)?;
    let active_rules = rules.iter().filter(|rule| rule.end_date.is_none());
    if active_rules.count() as i64 >= MAX_ACTIVE_RULE_COUNT {
        return Err(ApiError::LimitReached {
            limit: MAX_ACTIVE_RULE_COUNT,
        });
    }
    let payee = load_people(&mut *transaction, &member, Some(person_id))
        .await?
        .pop();
    if payee.is_none_or(|person| person.kind == PersonKind::FormerMember) {
        let reason = "must name a person of this space who is not a former member";
        return Err(ApiError::invalid_field("personId", reason));
    }
    sqlx::query!(
        "INSERT INTO pay_rules (id, space_id, person_id, pay_type, value, frequency, start_date, edited_by)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        id,
        member.space_id,
        person_id,
        terms.pay_type as PayType,
        terms.value,
        terms.frequency as Frequency,
        terms.start_date,
        member.person_id,
    )
    .execute(&mut *transaction)
    .await
    .on_constraint("pay_rules_pkey", ApiError::ClientIdReused)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub(super) struct UpdatePayRuleRequest {
    /// The version that the edit is based on.
    version: i32,
    terms: PayTerms,
}

/// Change a pay rule
///
/// The new terms apply to every pay day that is neither confirmed nor skipped.
#[utoipa::path(put, path = "/spaces/{spaceId}/pay-rules/{payRuleId}", tag = "pay", responses((status = NO_CONTENT)))]
pub(super) async fn update_pay_rule(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, pay_rule_id)): Path<(Uuid, Uuid)>,
    Json(UpdatePayRuleRequest { version, terms }): Json<UpdatePayRuleRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_locked(&state.pool, member.space_id).await?;
    let rule = load_rule(&mut transaction, member.space_id, pay_rule_id).await?;
    if rule.end_date.is_some() {
        return Err(ApiError::PayRuleEnded);
    }
    if rule.version != version {
        let editor_id = Some(rule.edited_by);
        return Err(build_version_conflict(
            &mut *transaction,
            member.space_id,
            rule.version,
            editor_id,
        )
        .await);
    }
    terms.check_value()?;
    if terms.start_date != rule.terms.start_date {
        terms.check_start_date(member.today)?;
    }
    // Reopened pay days after the last closed one are deleted, so they follow the new schedule too.
    sqlx::query!(
        "WITH deleted_pay_days AS (
             DELETE FROM pay_days WHERE pay_rule_id = $1 AND is_open
                 AND pay_date > ALL (SELECT pay_date FROM pay_days WHERE pay_rule_id = $1 AND NOT is_open)
         )
         UPDATE pay_rules
         SET pay_type = $2, value = $3, frequency = $4, start_date = $5, edited_by = $6, version = version + 1
         WHERE id = $1",
        rule.id,
        terms.pay_type as PayType,
        terms.value,
        terms.frequency as Frequency,
        terms.start_date,
        member.person_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// End a pay rule
///
/// No pay day falls after today. Confirmed pay and the pay days that are due remain. Idempotent.
#[utoipa::path(delete, path = "/spaces/{spaceId}/pay-rules/{payRuleId}", tag = "pay", responses((status = NO_CONTENT)))]
pub(super) async fn end_pay_rule(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Path((_space_id, pay_rule_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE pay_rules SET end_date = coalesce(end_date, $3) WHERE space_id = $1 AND id = $2 RETURNING id",
        member.space_id,
        pay_rule_id,
        member.today,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct PayDatesQuery {
    frequency: Frequency,
    start_date: NaiveDate,
    /// The rule being changed. Dates up to its last confirmed or skipped pay day are left out.
    pay_rule_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PayDatesPreview {
    /// The first three pay dates on or after today.
    pay_dates: Vec<NaiveDate>,
    /// How many pay days before today would be due.
    overdue_count: usize,
}

/// Preview the pay dates of a schedule
#[utoipa::path(get, path = "/spaces/{spaceId}/pay-dates", tag = "pay", params(PayDatesQuery), responses((status = OK, body = PayDatesPreview)))]
pub(super) async fn preview_pay_dates(
    State(state): State<AppState>,
    member: Member<CanManage>,
    Query(query): Query<PayDatesQuery>,
) -> ApiResult<Json<PayDatesPreview>> {
    check_date_range("startDate", query.start_date)?;
    let last_closed_date = sqlx::query_scalar!(
        "SELECT max(pay_date) FROM pay_days WHERE space_id = $1 AND pay_rule_id = $2 AND NOT is_open",
        member.space_id,
        query.pay_rule_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let schedule = Schedule {
        frequency: query.frequency,
        start_date: query.start_date,
    };
    let iter_dates =
        || iter_periods_after(schedule, last_closed_date).map(|period| period.end_date);
    let overdue_count = iter_dates().take_while(|date| *date < member.today).count();
    Ok(Json(PayDatesPreview {
        pay_dates: iter_dates()
            .skip(overdue_count)
            .take(PREVIEW_DATE_COUNT)
            .collect(),
        overdue_count,
    }))
}
