CREATE TABLE spending_limits (
    space_id uuid NOT NULL,
    category_id uuid NOT NULL,
    monthly_limit_centavos bigint NOT NULL CHECK (monthly_limit_centavos > 0),
    PRIMARY KEY (space_id, category_id),
    FOREIGN KEY (space_id, category_id) REFERENCES categories (space_id, id) ON DELETE CASCADE
);
