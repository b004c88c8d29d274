// Package jobs runs background work through asynq: sign-in mail and cleanup.
package jobs

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Task types.
const (
	TypeSendSignInCode = "signin:send_code"
	TypeDeleteExpired  = "cleanup:delete_expired"
)

const (
	enqueueTimeout = 3 * time.Second
	mailTimeout    = time.Minute
	// With maxRetryDelay, retries span more than the lifetime of a code.
	mailRetryCount = 60
)

// Queue enqueues tasks.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the queue of namespace.
func NewQueue(client *redis.Client, namespace string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(client), name: namespace}
}

// EnqueueSignInMail puts only requestID in Redis: no address and no code.
func (q *Queue) EnqueueSignInMail(ctx context.Context, requestID int64) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(TypeSendSignInCode, strconv.AppendInt(nil, requestID, 10))
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(mailRetryCount), asynq.Timeout(mailTimeout))
	if err != nil {
		return fmt.Errorf("enqueue sign-in mail: %w", err)
	}
	return nil
}
