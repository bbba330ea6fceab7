//! The two sides of a debt, and who may record what between them.

use uuid::Uuid;

use crate::{
    membership::{Membership, Role},
    money::Centavos,
};

/// The lender and the borrower of a debt, as person ids. `None` is the space.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Parties {
    pub lender_id: Option<Uuid>,
    pub borrower_id: Option<Uuid>,
}

impl Parties {
    pub fn owed_to_space(borrower_id: Uuid) -> Self {
        Self {
            lender_id: None,
            borrower_id: Some(borrower_id),
        }
    }

    /// Returns the debt in the opposite direction.
    pub fn swap_sides(self) -> Self {
        Self {
            lender_id: self.borrower_id,
            borrower_id: self.lender_id,
        }
    }

    pub fn includes_space(self) -> bool {
        self.lender_id.is_none() || self.borrower_id.is_none()
    }

    /// Whether `member` may reduce or postpone the debt with no money moving. A borrower may not.
    pub fn allows_lender_action(self, member: &Membership) -> bool {
        member.is_manager()
            || (member.role >= Role::Add && self.lender_id == Some(member.person_id))
    }

    pub fn allows_loan(self, member: &Membership, moves_account: bool) -> bool {
        let is_party = [self.lender_id, self.borrower_id].contains(&Some(member.person_id));
        let allows_add_role = if self.includes_space() {
            moves_account
        } else {
            is_party
        };
        member.is_manager() || (member.role >= Role::Add && allows_add_role)
    }

    pub fn allows_repayment(self, member: &Membership, moves_account: bool) -> bool {
        self.allows_lender_action(member) || (member.role >= Role::Add && moves_account)
    }

    /// `net` is this debt less the opposite one. Both parties are lenders, so the right belongs
    /// to the one who is not left owing.
    pub fn allows_offset(self, member: &Membership, net: Centavos) -> bool {
        (!net.is_negative() && self.allows_lender_action(member))
            || (!net.is_positive() && self.swap_sides().allows_lender_action(member))
    }
}
