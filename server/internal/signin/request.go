// Package signin exchanges emailed one-time codes for sessions.
package signin

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

// Advisory lock classes. A transaction that takes both takes them in this order.
const (
	lockClassAddress = iota + 1
	lockClassClientIP
)

// request is one POST /auth/code. CodeHMAC is nil until the worker creates the code.
type request struct {
	ID                 int64
	Email              string
	ClientIPHMAC       []byte `gorm:"column:client_ip_hmac"`
	CodeHMAC           []byte `gorm:"column:code_hmac"`
	FailedAttemptCount int
	RequestedAt        time.Time
	ExpiresAt          time.Time
	SentAt             *time.Time
	UsedAt             *time.Time
}

func (request) TableName() string { return "sign_in_requests" }

func (r request) isOpen(now time.Time) bool {
	return r.UsedAt == nil && r.FailedAttemptCount < maxAttemptsPerCode && now.Before(r.ExpiresAt)
}

// findNewestRequest returns gorm.ErrRecordNotFound if email has no request.
func findNewestRequest(db *gorm.DB, email string) (request, error) {
	var newest request
	if err := db.Where("email = ?", email).Last(&newest).Error; err != nil {
		return request{}, fmt.Errorf("read newest sign-in request: %w", err)
	}
	return newest, nil
}

// acquireLock serializes transactions on key across instances, which makes a
// limit check and its following write atomic even before any row exists.
func acquireLock(tx *gorm.DB, lockClass int, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?, hashtext(?))", lockClass, key).Error; err != nil {
		return fmt.Errorf("acquire advisory lock of class %d: %w", lockClass, err)
	}
	return nil
}
