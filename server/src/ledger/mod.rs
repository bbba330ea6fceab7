//! The only writer of entries, lines, monthly totals and balances.
//!
//! Every write holds the space's row lock, so a rule checked after [`begin_posting`] or
//! [`begin_locked`] stays true until the commit.

mod balance_counts;
mod cancel;
mod correction;
mod edit;
mod funds;
mod guards;
mod new_entry;
mod options;
mod posting;
mod references;
mod reversal;
mod store;
mod summary;
mod totals;
mod transaction;
mod types;
mod undo;
mod validation;

pub use cancel::cancel_unpaid_amount;
pub use edit::{EntryChanges, EntryPermissions, edit_entry};
pub use guards::Removal;
pub use new_entry::{LineRequest, NewEntry, NewLine};
pub use options::{PostingOptions, UnansweredBalanceCount};
pub use posting::{Posting, PostingResponse, PostingStart, begin_posting, hash_content};
pub use references::check_category;
pub use summary::{EntrySummary, load_entry_summaries, load_entry_summary};
pub use transaction::{begin_locked, begin_snapshot};
pub use types::{Direction, EntryStatus, EntryType};
pub use undo::undo_posting;
