//! The SQL of the entry list. It is assembled at run time, because one statement with optional
//! conditions cannot use the index that suits each filter.

use chrono::{Datelike, Days, Months, NaiveDate};
use serde::Deserialize;
use sqlx::{PgConnection, Postgres, QueryBuilder};
use utoipa::IntoParams;
use uuid::Uuid;

use super::search::Search;
use crate::{
    comma_separated::CommaSeparated,
    dates::{check_date_range, get_month_start, is_month_end},
    error::ApiResult,
    ledger::EntryType,
};

#[derive(Clone, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct FilterQuery {
    /// Text in the note, the counterparty or a party's name, ignoring case and accents; or an amount.
    search: Option<String>,
    /// Comma-separated entry types.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    types: CommaSeparated<EntryType>,
    /// The totals then count only this account's part of a split entry.
    account_id: Option<Uuid>,
    category_id: Option<Uuid>,
    /// Only entries with no category.
    #[serde(default)]
    #[param(required = false)]
    is_uncategorized: bool,
    /// A person id.
    author_id: Option<Uuid>,
    /// The first date, inclusive.
    from: Option<NaiveDate>,
    /// The last date, inclusive.
    to: Option<NaiveDate>,
}

// Each source has the columns that its conditions name, and `counted_centavos` for the totals.
// That is null for a reversed entry and for its mirror.
const ENTRIES: &str =
    "SELECT *, CASE WHEN is_active THEN amount_centavos END AS counted_centavos FROM entries";
const ACCOUNT_LINES: &str = "
    SELECT id, entries.space_id, type, category_id, created_by, search_text,
           entries.amount_centavos, lender_person_id, borrower_person_id, person_id,
           account_id, entry_date AS date, entry_sequence AS sequence,
           CASE WHEN is_active THEN abs(net_centavos) END AS counted_centavos
    FROM entry_lines JOIN entries ON id = entry_id";
const MONTHLY_TOTALS: &str = "
    SELECT space_id, entry_type AS type, category_id, account_id, month AS date,
           CASE WHEN entry_type IN ('sale', 'income') THEN net_centavos ELSE -net_centavos END AS counted_centavos
    FROM monthly_totals";

#[derive(Clone)]
pub(super) struct Filter {
    space_id: Uuid,
    query: FilterQuery,
    search: Option<Search>,
}

impl Filter {
    pub async fn resolve(
        connection: &mut PgConnection,
        space_id: Uuid,
        query: FilterQuery,
    ) -> ApiResult<Self> {
        for (field, date) in [("from", query.from), ("to", query.to)] {
            date.map_or(Ok(()), |date| check_date_range(field, date))?;
        }
        let search = Search::resolve(
            connection,
            space_id,
            query.search.as_deref().unwrap_or_default(),
        )
        .await?;
        Ok(Self {
            space_id,
            query,
            search,
        })
    }

    /// Starts `SELECT columns … WHERE …` over the matching entries, one row each.
    pub fn select_entries(&self, columns: &str) -> QueryBuilder<Postgres> {
        let source = if self.query.account_id.is_some() {
            ACCOUNT_LINES
        } else {
            ENTRIES
        };
        self.select_from(source, columns)
    }

    /// Like [`Self::select_entries`] for sums. Reads the monthly totals when they can answer.
    pub fn select_sums(&self, columns: &str) -> QueryBuilder<Postgres> {
        let has_whole_months = self.query.from.is_none_or(|date| date.day() == 1)
            && self.query.to.is_none_or(is_month_end);
        if has_whole_months && self.has_monthly_totals() {
            self.select_from(MONTHLY_TOTALS, columns)
        } else {
            self.select_entries(columns)
        }
    }

    /// Returns filters that match the same entries between them. Whole months are one of them, so
    /// that only the days before and after are summed entry by entry.
    pub fn split_at_months(&self) -> Vec<Self> {
        if !self.has_monthly_totals() {
            return vec![self.clone()];
        }
        let FilterQuery {
            mut from, mut to, ..
        } = self.query;
        let mut parts = Vec::new();
        if let Some(first_date) = from.filter(|date| date.day() != 1) {
            let next_month = get_month_start(first_date) + Months::new(1);
            if to.is_none_or(|date| date >= next_month) {
                parts.push(self.with_dates(from, Some(next_month - Days::new(1))));
                from = Some(next_month);
            }
        }
        if let Some(last_date) = to.filter(|&date| !is_month_end(date)) {
            let last_month = get_month_start(last_date);
            if from.is_none_or(|date| date < last_month) {
                parts.push(self.with_dates(Some(last_month), to));
                to = Some(last_month - Days::new(1));
            }
        }
        parts.push(self.with_dates(from, to));
        parts
    }

    /// The monthly totals record neither text nor author.
    fn has_monthly_totals(&self) -> bool {
        self.search.is_none() && self.query.author_id.is_none()
    }

    fn with_dates(&self, from: Option<NaiveDate>, to: Option<NaiveDate>) -> Self {
        let mut filter = self.clone();
        (filter.query.from, filter.query.to) = (from, to);
        filter
    }

    fn select_from(&self, source: &str, columns: &str) -> QueryBuilder<Postgres> {
        let filter = &self.query;
        let mut query = QueryBuilder::new(format!(
            "SELECT {columns} FROM ({source}) AS source WHERE space_id = "
        ));
        query.push_bind(self.space_id);
        match filter.types.0.as_slice() {
            [] => {}
            // Equality, unlike ANY, lets the index on the type return rows in date order.
            [entry_type] => _ = query.push(" AND type = ").push_bind(entry_type),
            types => _ = query.push(" AND type = ANY(").push_bind(types).push(")"),
        }
        for (condition, id) in [
            (" AND account_id = ", filter.account_id),
            (" AND category_id = ", filter.category_id),
            (" AND created_by = ", filter.author_id),
        ] {
            if let Some(id) = id {
                query.push(condition).push_bind(id);
            }
        }
        for (condition, date) in [(" AND date >= ", filter.from), (" AND date <= ", filter.to)] {
            if let Some(date) = date {
                query.push(condition).push_bind(date);
            }
        }
        if filter.is_uncategorized {
            query.push(" AND category_id IS NULL");
        }
        if let Some(search) = &self.search {
            search.push_condition(&mut query);
        }
        query
    }
}
