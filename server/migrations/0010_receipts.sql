-- A removed receipt keeps its row without the images, so that a late retry of its upload writes nothing.
CREATE TABLE receipts (
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    -- The client id.
    id uuid NOT NULL,
    entry_id uuid NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    jpeg bytea,
    thumbnail_jpeg bytea CHECK ((thumbnail_jpeg IS NULL) = (jpeg IS NULL)),
    is_removed boolean NOT NULL GENERATED ALWAYS AS (jpeg IS NULL) STORED,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (space_id, id),
    FOREIGN KEY (space_id, entry_id) REFERENCES entries (space_id, id) ON DELETE CASCADE,
    FOREIGN KEY (space_id, created_by) REFERENCES people (space_id, id)
);

CREATE INDEX receipts_entry_index ON receipts (entry_id, sequence);

-- JPEG is already compressed.
ALTER TABLE receipts ALTER jpeg SET STORAGE EXTERNAL, ALTER thumbnail_jpeg SET STORAGE EXTERNAL;

-- Each photo with its path in the archive of Export all.
CREATE VIEW receipt_files AS
SELECT receipts.space_id, entry_id, receipts.sequence, jpeg, receipts.created_by, receipts.created_at,
       format('receipts/%s_%s.jpg', to_char(entries.date, 'YYYY-MM-DD'), receipts.id) AS file_name
FROM receipts
JOIN entries ON entries.id = entry_id
WHERE NOT is_removed;
