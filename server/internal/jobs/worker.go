package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"evenlark/server/internal/mailer"
)

const (
	concurrency = 8
	// asynq polls, and a user is waiting for the mail.
	pollInterval      = 100 * time.Millisecond
	retryPollInterval = time.Second
	maxRetryDelay     = 15 * time.Second
	shutdownTimeout   = 5 * time.Second
	cleanupSchedule   = "*/10 * * * *"
)

// CodeSender creates and mails the code of a sign-in request.
type CodeSender interface {
	SendCode(ctx context.Context, requestID int64) error
}

// ExpiredRowDeleter deletes the expired rows of one table. It must be
// idempotent, because every instance schedules the cleanup.
type ExpiredRowDeleter interface {
	DeleteExpired(ctx context.Context) error
}

// Worker processes the queue and schedules the cleanup.
type Worker struct {
	RedisOptions *redis.Options
	Namespace    string
	Sender       CodeSender
	Deleters     []ExpiredRowDeleter
	Logger       *slog.Logger
}

// Start starts processing, also while Redis is down. The returned function
// waits for the running tasks and stops it.
func (w *Worker) Start() (stop func(), err error) {
	connector := redisConnector{options: *w.RedisOptions}
	logger := asynqLogger{logger: w.Logger.With("component", "asynq")}

	scheduler := asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	cleanupTask := asynq.NewTask(TypeDeleteExpired, nil, asynq.Queue(w.Namespace), asynq.MaxRetry(0))
	if _, err := scheduler.Register(cleanupSchedule, cleanupTask); err != nil {
		return nil, fmt.Errorf("register cleanup schedule: %w", err)
	}
	server := asynq.NewServer(connector, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.Namespace: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(TypeSendSignInCode, w.sendSignInCode)
	mux.HandleFunc(TypeDeleteExpired, w.deleteExpiredRows)

	if err := server.Start(mux); err != nil {
		return nil, fmt.Errorf("start asynq server: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start asynq scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		server.Shutdown()
	}, nil
}

func (w *Worker) sendSignInCode(ctx context.Context, task *asynq.Task) error {
	requestID, err := strconv.ParseInt(string(task.Payload()), 10, 64)
	if err != nil {
		return fmt.Errorf("parse request id: %w: %w", err, asynq.RevokeTask)
	}
	err = w.Sender.SendCode(ctx, requestID)
	if errors.Is(err, mailer.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", err, asynq.RevokeTask)
	}
	return err
}

func (w *Worker) deleteExpiredRows(ctx context.Context, _ *asynq.Task) error {
	var err error
	for _, deleter := range w.Deleters {
		err = errors.Join(err, deleter.DeleteExpired(ctx))
	}
	return err
}

func (w *Worker) logFailure(ctx context.Context, task *asynq.Task, err error) {
	w.Logger.ErrorContext(ctx, "task failed", "taskType", task.Type(), "error", err)
}

// getRetryDelay replaces asynq's default, which exceeds the lifetime of a code
// after five retries.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(retryCount+1)*time.Second, maxRetryDelay)
}
