mod cash;
mod limits;
mod profit;
