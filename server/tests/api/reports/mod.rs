mod cash;
mod invariants;
mod limits;
mod profit;
