-- The id is a hash: whoever reads the database cannot show the receipt.
CREATE TABLE purchases (
    id text PRIMARY KEY,
    last_stamp bigint NOT NULL DEFAULT 0
);

CREATE TABLE devices (
    purchase_id text NOT NULL REFERENCES purchases,
    device_id text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    PRIMARY KEY (purchase_id, device_id)
);

-- The body is text because jsonb refuses some strings that JSON allows.
CREATE TABLE records (
    purchase_id text NOT NULL,
    key text NOT NULL,
    game_id text,
    stamp bigint NOT NULL,
    body text NOT NULL,
    PRIMARY KEY (purchase_id, key)
);

CREATE UNIQUE INDEX records_by_stamp ON records (purchase_id, stamp);
CREATE INDEX events_by_game ON records (purchase_id, game_id) WHERE game_id IS NOT NULL;
