use chrono::{Datelike, NaiveDate};

use super::labels;
use crate::{money::Centavos, month::Month, users::Language};

/// `-1234.50`, which a spreadsheet reads as a number.
pub fn format_decimal(amount: Centavos) -> String {
    let sign = if amount.is_negative() { "-" } else { "" };
    format!("{sign}{}.{:02}", amount.abs().0 / 100, amount.abs().0 % 100)
}

/// `−₱1,234.50`
pub fn format_pesos(amount: Centavos) -> String {
    let sign = if amount.is_negative() { "−" } else { "" };
    let mut digits = format_decimal(amount.abs());
    let mut group_end = digits.len() - ".00".len();
    while group_end > 3 {
        group_end -= 3;
        digits.insert(group_end, ',');
    }
    format!("{sign}₱{digits}")
}

/// `June 2026`
pub fn format_month(month: Month, language: Language) -> String {
    let date = month.first_day();
    format!("{} {}", get_month_name(date, language), date.year())
}

/// `Jun 15`
pub fn format_day(date: NaiveDate, language: Language) -> String {
    format!("{:.3} {}", get_month_name(date, language), date.day())
}

fn get_month_name(date: NaiveDate, language: Language) -> &'static str {
    labels::MONTHS[date.month0() as usize].translate(language)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn pesos_are_grouped_by_thousands() {
        let formatted =
            [0, 5, 99_999, 100_000, -99_999_999_999].map(|value| format_pesos(Centavos(value)));
        assert_eq!(
            formatted,
            ["₱0.00", "₱0.05", "₱999.99", "₱1,000.00", "−₱999,999,999.99"]
        );
    }

    #[test]
    fn a_negative_decimal_below_one_peso_keeps_its_sign() {
        assert_eq!(format_decimal(Centavos(-50)), "-0.50");
    }
}
