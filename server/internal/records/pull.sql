-- Reads one page. octet_length reads only a payload's header, so the payloads
-- beyond max_payload_bytes are never loaded.
SELECT id, updated_at, deleted_at, payload, sequence, has_next
FROM (
    SELECT
        id, updated_at, deleted_at, payload, sequence,
        sum(octet_length(payload)) OVER page AS cumulative_bytes,
        lead(sequence) OVER page IS NOT NULL AS has_next
    FROM records
    WHERE account_id = @account_id AND type = @type AND sequence > @since
    WINDOW page AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
    ORDER BY sequence
    -- The subquery hides the limit from the planner, which then prefers the ordered index
    -- scan to sorting all rows of an account whose size it underestimates.
    LIMIT (SELECT CAST(@limit AS integer))
) AS candidates
WHERE cumulative_bytes <= @max_payload_bytes
ORDER BY sequence
