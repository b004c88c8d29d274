// Package events tells an account's WebSockets about commits and revocations.
package events

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"evenlark/server/api"
)

// event concerns one account: either ChangedType or IsRevocation is set.
type event struct {
	AccountID    uuid.UUID      `json:"accountId"`
	ChangedType  api.RecordType `json:"changedType,omitempty"`
	IsRevocation bool           `json:"isRevocation,omitempty"`
}

// subscription coalesces the events that its socket has not yet handled, so a
// slow client neither blocks a push nor grows a queue.
type subscription struct {
	changeSignal     chan struct{}
	revocationSignal chan struct{}

	mutex        sync.Mutex
	pendingTypes []api.RecordType
}

func (s *subscription) addEvent(event event) {
	if event.IsRevocation {
		sendSignal(s.revocationSignal)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.pendingTypes, event.ChangedType) {
		s.pendingTypes = append(s.pendingTypes, event.ChangedType)
	}
	sendSignal(s.changeSignal)
}

func (s *subscription) takePendingTypes() []api.RecordType {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	pendingTypes := s.pendingTypes
	s.pendingTypes = nil
	return pendingTypes
}

func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}

// hub routes events to the subscriptions of this instance.
type hub struct {
	mutex         sync.RWMutex
	subscriptions map[uuid.UUID][]*subscription
}

func newHub() *hub {
	return &hub{subscriptions: map[uuid.UUID][]*subscription{}}
}

func (h *hub) subscribe(accountID uuid.UUID) *subscription {
	added := &subscription{changeSignal: make(chan struct{}, 1), revocationSignal: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[accountID] = append(h.subscriptions[accountID], added)
	return added
}

func (h *hub) unsubscribe(accountID uuid.UUID, removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[accountID] = slices.DeleteFunc(h.subscriptions[accountID], func(candidate *subscription) bool {
		return candidate == removed
	})
	if len(h.subscriptions[accountID]) == 0 {
		delete(h.subscriptions, accountID)
	}
}

func (h *hub) deliverEvent(event event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, subscription := range h.subscriptions[event.AccountID] {
		subscription.addEvent(event)
	}
}
