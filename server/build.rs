fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not see a new file in it otherwise.
    println!("cargo:rerun-if-changed=migrations");
}
