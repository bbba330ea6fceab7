use std::ops::RangeInclusive;

use sqlx::{PgConnection, Postgres, QueryBuilder};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    text::validate_text,
};

const MAX_TERM_LENGTH: usize = 200;

/// A term, with the amounts and the people that it names.
#[derive(Clone)]
pub(super) struct Search {
    term: String,
    centavo_range: Option<RangeInclusive<i64>>,
    person_ids: Vec<Uuid>,
}

impl Search {
    /// Returns `None` for a blank `input`.
    pub async fn resolve(
        connection: &mut PgConnection,
        space_id: Uuid,
        input: &str,
    ) -> ApiResult<Option<Self>> {
        if input.trim().is_empty() {
            return Ok(None);
        }
        let term = validate_text(input, MAX_TERM_LENGTH)
            .map_err(|reason| ApiError::invalid_field("search", reason))?;
        let person_ids = sqlx::query_scalar!(
            r#"SELECT id AS "id!" FROM person_summaries
               WHERE space_id = $1 AND normalize_search_text(name) LIKE (SELECT build_search_pattern($2))"#,
            space_id,
            term,
        )
        .fetch_all(connection)
        .await?;
        Ok(Some(Self {
            centavo_range: parse_centavo_range(&term),
            term,
            person_ids,
        }))
    }

    /// Each alternative has an index, so a rare term reads only its matches.
    pub fn push_condition(&self, query: &mut QueryBuilder<Postgres>) {
        query
            .push(" AND (search_text LIKE build_search_pattern(")
            .push_bind(&self.term)
            .push(")");
        if let Some(range) = &self.centavo_range {
            query
                .push(" OR amount_centavos BETWEEN ")
                .push_bind(range.start());
            query.push(" AND ").push_bind(range.end());
        }
        if !self.person_ids.is_empty() {
            for column in ["lender_person_id", "borrower_person_id", "person_id"] {
                query
                    .push(format_args!(" OR {column} = ANY("))
                    .push_bind(&self.person_ids)
                    .push(")");
            }
        }
        query.push(")");
    }
}

/// Reads `term` as pesos. Whole pesos match any centavos, so `86` finds ₱86.40.
fn parse_centavo_range(term: &str) -> Option<RangeInclusive<i64>> {
    let figure = term.to_uppercase().replace(['₱', ' '], "");
    let figure = figure.strip_prefix("PHP").unwrap_or(&figure);
    // A separator followed by three digits groups thousands.
    let (pesos, fraction) = match figure.rsplit_once(['.', ',']) {
        Some((pesos, fraction)) if fraction.len() <= 2 => (pesos, fraction),
        _ => (figure, ""),
    };
    let digits = format!("{}{fraction:0<2}", pesos.replace(',', ""));
    if !digits.bytes().all(|byte| byte.is_ascii_digit())
        || (pesos.is_empty() && fraction.is_empty())
    {
        return None;
    }
    let centavos: i64 = digits.parse().ok()?;
    let span = if fraction.is_empty() { 99 } else { 0 };
    Some(centavos..=centavos.checked_add(span)?)
}

#[cfg(test)]
mod tests {
    use super::parse_centavo_range;

    #[test]
    fn a_term_that_is_an_amount_gives_its_centavos() {
        for (term, expected) in [
            ("1500", 150_000..=150_099),
            ("1,500", 150_000..=150_099),
            ("₱1,659.84", 165_984..=165_984),
            ("php 1 500.5", 150_050..=150_050),
            ("86,40", 8_640..=8_640),
            (".5", 50..=50),
        ] {
            assert_eq!(parse_centavo_range(term), Some(expected), "{term}");
        }
    }

    #[test]
    fn any_other_term_gives_no_amount() {
        for term in [
            "rice",
            "₱",
            ".",
            "-5",
            "1.005",
            "50%",
            "99999999999999999999",
        ] {
            assert_eq!(parse_centavo_range(term), None, "{term}");
        }
    }
}
