//! The active rules and the pay days that are due.

use anyhow::Context;
use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    calculation::{SalesBase, load_sales_base},
    rule::{StoredRule, get_visible_payee_id},
    store::load_rules,
    terms::{PayTerms, PayType},
};
use crate::{
    error::ApiResult,
    extract::Json,
    ledger::begin_snapshot,
    loans::{Parties, load_outstanding},
    membership::{CanView, Member, Membership},
    money::Centavos,
    person_summary::{PersonSummary, load_person_summaries_by_id},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Payroll {
    /// The space's current date.
    today: NaiveDate,
    /// The earliest due pay day of each rule, ended rules included. Oldest first.
    due_pay_days: Vec<DuePayDay>,
    /// The active rules, by name.
    rules: Vec<PayRule>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayRule {
    id: Uuid,
    person: PersonSummary,
    terms: PayTerms,
    /// The first pay date after today.
    #[schema(required)]
    next_pay_date: Option<NaiveDate>,
    version: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DuePayDay {
    pay_rule_id: Uuid,
    person: PersonSummary,
    terms: PayTerms,
    period_start_date: NaiveDate,
    /// The last day of the period.
    pay_date: NaiveDate,
    /// Null for fixed pay.
    #[schema(required)]
    sales_base: Option<SalesBase>,
    gross_centavos: Centavos,
    /// What the person owes the space. A deduction is at most the lesser of this and the gross pay.
    debt_centavos: Centavos,
    /// The rule's other due pay days, which wait for this one.
    later_pay_dates: Vec<NaiveDate>,
}

/// Get the pay rules and the pay days that are due
///
/// A manager gets everyone's. Any other member gets only their own.
#[utoipa::path(get, path = "/spaces/{spaceId}/payroll", tag = "pay", responses((status = OK, body = Payroll)))]
pub(super) async fn get_payroll(
    State(state): State<AppState>,
    member: Member<CanView>,
) -> ApiResult<Json<Payroll>> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let payee_id = get_visible_payee_id(&member);
    let mut stored_rules = load_rules(&mut *snapshot, member.space_id, payee_id).await?;
    let person_ids: Vec<Uuid> = stored_rules.iter().map(|rule| rule.person_id).collect();
    let people = load_person_summaries_by_id(&mut *snapshot, member.space_id, &person_ids).await?;
    stored_rules.sort_by_cached_key(|rule| {
        let person = people.get(&rule.person_id);
        person.map(|person| person.name.to_lowercase())
    });

    let mut due_pay_days = Vec::new();
    let mut rules = Vec::new();
    for rule in stored_rules {
        let person = people
            .get(&rule.person_id)
            .context("`person_id` names no person of the space")?;
        due_pay_days.extend(load_due_pay_day(&mut snapshot, &member, &rule, person).await?);
        if rule.end_date.is_none() {
            let next_period = rule.find_next_period(member.today);
            rules.push(PayRule {
                id: rule.id,
                person: person.clone(),
                terms: rule.terms,
                next_pay_date: next_period.map(|period| period.end_date),
                version: rule.version,
            });
        }
    }
    snapshot.commit().await?;
    due_pay_days.sort_by_key(|pay_day| pay_day.pay_date);
    Ok(Json(Payroll {
        today: member.today,
        due_pay_days,
        rules,
    }))
}

async fn load_due_pay_day(
    connection: &mut PgConnection,
    member: &Membership,
    rule: &StoredRule,
    person: &PersonSummary,
) -> ApiResult<Option<DuePayDay>> {
    let mut due_periods = rule.iter_due_periods(member.today);
    let Some(period) = due_periods.next() else {
        return Ok(None);
    };
    let sales_base = match rule.terms.pay_type {
        PayType::Fixed => None,
        PayType::SalesShare => {
            Some(load_sales_base(connection, member.space_id, rule.id, period).await?)
        }
    };
    let base_centavos = sales_base.map_or(Centavos::ZERO, |base| base.total_centavos);
    let debt = Parties::owed_to_space(rule.person_id);
    Ok(Some(DuePayDay {
        pay_rule_id: rule.id,
        person: person.clone(),
        terms: rule.terms,
        period_start_date: period.start_date,
        pay_date: period.end_date,
        sales_base,
        gross_centavos: rule.terms.calculate_gross(base_centavos),
        debt_centavos: load_outstanding(connection, member.space_id, debt).await?,
        later_pay_dates: due_periods.map(|period| period.end_date).collect(),
    }))
}
