package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"evenlark/server/api"
)

const (
	outboxCapacity = 4096
	publishTimeout = 2 * time.Second
	// Under load, the events of this interval share one Redis round trip.
	minPublishInterval = 10 * time.Millisecond
)

// envelope is one Redis pub/sub message.
type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Events     []event   `json:"events"`
}

// Broker delivers events to this instance's sockets directly, and to other
// instances through Redis in the background. No request waits for Redis.
type Broker struct {
	hub        *hub
	client     *redis.Client
	channel    string
	instanceID uuid.UUID
	outbox     chan event
	logger     *slog.Logger
}

// NewBroker returns a Broker on the pub/sub channel of namespace.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		hub:        newHub(),
		client:     client,
		channel:    namespace + ":events",
		instanceID: uuid.New(),
		outbox:     make(chan event, outboxCapacity),
		logger:     logger,
	}
}

// PublishChange announces that a commit changed recordType.
func (b *Broker) PublishChange(accountID uuid.UUID, recordType api.RecordType) {
	b.publishEvent(event{AccountID: accountID, ChangedType: recordType})
}

// PublishRevocation makes the account's sockets recheck their sessions.
func (b *Broker) PublishRevocation(accountID uuid.UUID) {
	b.publishEvent(event{AccountID: accountID, IsRevocation: true})
}

func (b *Broker) publishEvent(event event) {
	b.hub.deliverEvent(event)
	select {
	case b.outbox <- event:
	default:
		// Dropping is safe: clients also pull without events, and sockets recheck
		// their sessions at every ping.
	}
}

// Run relays events to and from Redis until ctx is cancelled.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Wait()
}

func (b *Broker) sendEvents(ctx context.Context) {
	for {
		select {
		case first := <-b.outbox:
			b.sendBatch(ctx, b.drainOutbox([]event{first}))
			time.Sleep(minPublishInterval)
		case <-ctx.Done():
			b.sendBatch(ctx, b.drainOutbox(nil))
			return
		}
	}
}

func (b *Broker) drainOutbox(batch []event) []event {
	for range len(b.outbox) {
		batch = append(batch, <-b.outbox)
	}
	return batch
}

func (b *Broker) sendBatch(ctx context.Context, batch []event) {
	if len(batch) == 0 {
		return
	}
	// The events of the last requests must still go out during shutdown.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	message, err := json.Marshal(envelope{InstanceID: b.instanceID, Events: batch})
	if err == nil {
		err = b.client.Publish(ctx, b.channel, message).Err()
	}
	if err != nil {
		b.logger.Warn("events not relayed to other instances", "eventCount", len(batch), "error", err)
	}
}

func (b *Broker) receiveEvents(ctx context.Context) {
	// go-redis reconnects and resubscribes by itself, even if Redis is down now.
	pubSub := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() {
		if err := pubSub.Close(); err != nil {
			b.logger.Warn("Redis subscription not closed", "error", err)
		}
	})
	for message := range pubSub.Channel() {
		var received envelope
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			b.logger.Warn("malformed pub/sub message", "error", err)
			continue
		}
		if received.InstanceID == b.instanceID {
			continue
		}
		for _, event := range received.Events {
			b.hub.deliverEvent(event)
		}
	}
}
