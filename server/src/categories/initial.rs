//! The categories that a new space starts with. None is "Loan" or "Credit card": those movements
//! have their own entry types, and an expense for them would count the money twice.

use sqlx::PgConnection;
use uuid::Uuid;

use super::CategoryKind::{self, Expense, Income, Sale};
use crate::{error::ApiResult, spaces::GroupPurpose, users::Language};

/// The kind, the icon, the English name and the Filipino name.
type InitialCategory = (CategoryKind, &'static str, &'static str, &'static str);

const PERSONAL: &[InitialCategory] = &[
    (Expense, "silverware-fork-knife", "Food", "Pagkain"),
    (Expense, "cart-outline", "Groceries", "Grocery"),
    (Expense, "bus", "Transport", "Pamasahe"),
    (
        Expense,
        "lightning-bolt-outline",
        "Utilities",
        "Ilaw at tubig",
    ),
    (Expense, "home-outline", "Rent", "Upa"),
    (Expense, "cellphone", "Load", "Load"),
    (Expense, "medical-bag", "Health", "Kalusugan"),
    (Expense, "shopping-outline", "Shopping", "Pamimili"),
    (Expense, "account-heart-outline", "Family", "Pamilya"),
    (Expense, "movie-open-outline", "Leisure", "Libangan"),
    (Sale, "tag-outline", "Goods", "Paninda"),
    (Sale, "hammer-wrench", "Services", "Serbisyo"),
    (Income, "briefcase-outline", "Salary", "Sweldo"),
    (Income, "laptop", "Side job", "Raket"),
    (Income, "gift-outline", "Gifts", "Regalo"),
    (Income, "percent-outline", "Interest", "Interes"),
];

const BUSINESS: &[InitialCategory] = &[
    (Expense, "basket-outline", "Stock", "Paninda"),
    (
        Expense,
        "lightning-bolt-outline",
        "Utilities",
        "Ilaw at tubig",
    ),
    (Expense, "home-outline", "Rent", "Upa"),
    (Expense, "truck-outline", "Transport", "Biyahe"),
    (Expense, "package-variant-closed", "Supplies", "Gamit"),
    (Expense, "wrench-outline", "Repairs", "Pagpapaayos"),
    (Expense, "percent-outline", "Fees", "Mga singil"),
    (Expense, "bullhorn-outline", "Marketing", "Patalastas"),
    (Sale, "storefront-outline", "Walk-in", "Walk-in"),
    (Sale, "clipboard-text-outline", "Orders", "Mga order"),
    (Sale, "moped-outline", "Delivery", "Delivery"),
    (Sale, "hammer-wrench", "Services", "Serbisyo"),
    (Income, "hand-coin-outline", "Tips", "Tip"),
    (Income, "percent-outline", "Interest", "Interes"),
];

const FAMILY: &[InitialCategory] = &[
    (Expense, "cart-outline", "Groceries", "Grocery"),
    (Expense, "silverware-fork-knife", "Food", "Pagkain"),
    (
        Expense,
        "lightning-bolt-outline",
        "Utilities",
        "Ilaw at tubig",
    ),
    (Expense, "home-outline", "Rent", "Upa"),
    (Expense, "school-outline", "School", "Eskwela"),
    (Expense, "bus", "Transport", "Pamasahe"),
    (Expense, "medical-bag", "Health", "Kalusugan"),
    (Expense, "wifi", "Internet", "Internet"),
    (Expense, "party-popper", "Celebrations", "Handaan"),
    (Sale, "tag-outline", "Goods", "Paninda"),
    (Income, "briefcase-outline", "Salary", "Sweldo"),
    (Income, "gift-outline", "Gifts", "Regalo"),
];

const FRIENDS: &[InitialCategory] = &[
    (Expense, "silverware-fork-knife", "Food", "Pagkain"),
    (Expense, "glass-mug-variant", "Drinks", "Inumin"),
    (Expense, "bus", "Transport", "Pamasahe"),
    (Expense, "bed-outline", "Lodging", "Tuluyan"),
    (Expense, "ticket-outline", "Activities", "Gala"),
    (Expense, "gift-outline", "Gifts", "Regalo"),
    (Sale, "tag-outline", "Goods", "Paninda"),
    (Income, "hand-coin-outline", "Donations", "Donasyon"),
];

const SAVINGS_CLUB: &[InitialCategory] = &[
    (Expense, "percent-outline", "Fees", "Mga singil"),
    (Expense, "silverware-fork-knife", "Food", "Pagkain"),
    (Expense, "package-variant-closed", "Supplies", "Gamit"),
    (Income, "clock-alert-outline", "Late fees", "Multa"),
    (Income, "percent-outline", "Interest", "Interes"),
];

/// Names the categories in the language of the user `owner_id`. `purpose` is `None` for Personal.
pub async fn insert_initial_categories(
    connection: &mut PgConnection,
    space_id: Uuid,
    owner_id: Uuid,
    purpose: Option<GroupPurpose>,
) -> ApiResult<()> {
    let categories = match purpose {
        None => PERSONAL,
        Some(GroupPurpose::Business) => BUSINESS,
        Some(GroupPurpose::Family) => FAMILY,
        Some(GroupPurpose::Friends) => FRIENDS,
        Some(GroupPurpose::SavingsClub) => SAVINGS_CLUB,
    };
    let language = sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM users WHERE id = $1"#,
        owner_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let (kinds, icons, names): (Vec<CategoryKind>, Vec<&str>, Vec<&str>) = categories
        .iter()
        .map(
            |&(kind, icon, english_name, filipino_name)| match language {
                Language::En => (kind, icon, english_name),
                Language::Fil => (kind, icon, filipino_name),
            },
        )
        .collect();
    sqlx::query!(
        "INSERT INTO categories (id, space_id, kind, icon, name, position)
         SELECT gen_random_uuid(), $1, * FROM unnest($2::category_kind[], $3::text[], $4::text[]) WITH ORDINALITY",
        space_id,
        kinds as Vec<CategoryKind>,
        icons as Vec<&str>,
        names as Vec<&str>,
    )
    .execute(connection)
    .await?;
    Ok(())
}
