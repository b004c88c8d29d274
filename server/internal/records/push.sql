-- Stores the records of a batch that are newer than the stored ones.
-- The caller holds the account's row lock, so no other push changes what this reads.
WITH incoming AS (
    SELECT *
    FROM unnest(
        CAST(@ids AS uuid[]),
        CAST(@updated_ats AS timestamptz[]),
        CAST(@deleted_ats AS timestamptz[]),
        CAST(@payloads AS bytea[])
    ) WITH ORDINALITY AS batch (id, updated_at, deleted_at, payload, batch_index)
),
accepted AS (
    SELECT
        incoming.*,
        row_number() OVER (ORDER BY batch_index) AS sequence_offset,
        octet_length(incoming.payload) - coalesce(stored.payload_bytes, -CAST(@row_overhead_bytes AS integer)) AS added_bytes
    FROM incoming
    -- LIMIT forces one index lookup per record, where a plain join may scan the whole account.
    LEFT JOIN LATERAL (
        SELECT updated_at, octet_length(payload) AS payload_bytes
        FROM records
        WHERE account_id = @account_id AND type = @type AND id = incoming.id
        LIMIT 1
    ) AS stored ON true
    WHERE stored.updated_at IS NULL OR stored.updated_at < incoming.updated_at
),
totals AS (
    SELECT count(*) AS record_count, coalesce(sum(added_bytes), 0) AS added_bytes
    FROM accepted
),
counter AS (
    INSERT INTO sync_counters (account_id, type, last_sequence, stored_bytes)
    SELECT @account_id, @type, record_count, added_bytes
    FROM totals
    WHERE record_count > 0
    ON CONFLICT (account_id, type) DO UPDATE SET
        last_sequence = sync_counters.last_sequence + excluded.last_sequence,
        stored_bytes = sync_counters.stored_bytes + excluded.stored_bytes
    RETURNING account_id, type, last_sequence
),
written AS (
    INSERT INTO records (account_id, type, id, sequence, updated_at, deleted_at, payload)
    SELECT account_id, type, id, last_sequence - record_count + sequence_offset, updated_at, deleted_at, payload
    FROM accepted, counter, totals
    ON CONFLICT (account_id, type, id) DO UPDATE SET
        sequence = excluded.sequence,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        payload = excluded.payload
)
SELECT
    added_bytes,
    -- A statement does not see its own writes, so this is the size before the push.
    (SELECT coalesce(sum(stored_bytes), 0) FROM sync_counters WHERE account_id = @account_id) AS previous_bytes,
    (SELECT coalesce(json_agg(id ORDER BY batch_index), '[]') FROM incoming WHERE id NOT IN (SELECT id FROM accepted)) AS stale_ids
FROM totals
