package servertest

import (
	"bytes"
	"strings"
	"sync"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
)

const logTailBytes = 4000

// LogBuffer collects the output of concurrent instances.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// GetTail returns the end of the log.
func (b *LogBuffer) GetTail() string {
	text := b.String()
	return text[max(0, len(text)-logTailBytes):]
}

// WaitForLog waits until an instance has logged text.
func (d *Deployment) WaitForLog(text string) {
	d.t.Helper()
	WaitUntil(d.t, "the log contains "+text, func() bool { return strings.Contains(d.Logs.String(), text) })
}

// WaitForSubscribers waits until instanceCount instances listen for events on Redis.
func (d *Deployment) WaitForSubscribers(instanceCount int64) {
	d.t.Helper()
	channel := d.Namespace + ":events"
	WaitUntil(d.t, "the instances subscribe", func() bool {
		counts, err := d.Redis.PubSubNumSub(d.t.Context(), channel).Result()
		require.NoError(d.t, err)
		return counts[channel] == instanceCount
	})
}

// WaitForBlockedQueries waits until queryCount queries on the database wait for a lock.
func (d *Deployment) WaitForBlockedQueries(queryCount int) {
	d.t.Helper()
	WaitUntil(d.t, "the queries wait for a lock", func() bool {
		var blockedCount int
		query := `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
		require.NoError(d.t, d.DB.Raw(query).Scan(&blockedCount).Error)
		return blockedCount == queryCount
	})
}

// GetInspector returns an inspector for the queue named Namespace.
func (d *Deployment) GetInspector() *asynq.Inspector {
	return asynq.NewInspectorFromRedisClient(d.Redis)
}

// WaitForEmptyQueue waits until no task is pending, running, awaiting a retry or archived.
func (d *Deployment) WaitForEmptyQueue() {
	d.t.Helper()
	WaitUntil(d.t, "the queue is empty", func() bool {
		info, err := d.GetInspector().GetQueueInfo(d.Namespace)
		require.NoError(d.t, err)
		return info.Size == 0
	})
}

// DumpRows returns every row of every table as text, in a stable order.
func (d *Deployment) DumpRows() []string {
	d.t.Helper()
	var tables, dump []string
	require.NoError(d.t, d.DB.Raw(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`).Scan(&tables).Error)
	for _, table := range tables {
		var rows []string
		require.NoError(d.t, d.DB.Raw(`SELECT ? || source::text FROM `+table+` AS source ORDER BY 1`, table).Scan(&rows).Error)
		dump = append(dump, rows...)
	}
	return dump
}

// CountRows returns the size of table.
func (d *Deployment) CountRows(table string) int {
	d.t.Helper()
	var rowCount int64
	require.NoError(d.t, d.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// Execute runs a statement on the database, bypassing the instances.
func (d *Deployment) Execute(statement string, values ...any) {
	d.t.Helper()
	require.NoError(d.t, d.DB.Exec(statement, values...).Error)
}
