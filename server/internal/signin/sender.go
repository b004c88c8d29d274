package signin

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"evenlark/server/internal/mailer"
)

const codeCount = 1_000_000

// Mailer delivers one message.
type Mailer interface {
	Send(ctx context.Context, message mailer.Message) error
}

// Sender is the mail job. A code exists in clear only here and in the mail.
type Sender struct {
	DB     *gorm.DB
	Mailer Mailer
	Hasher Hasher
	GetNow func() time.Time
}

// SendCode creates a code for the request and mails it. A retry replaces the
// code but keeps the request's attempts and expiry. It does nothing for a
// request that is deleted, already mailed, superseded or closed.
func (s *Sender) SendCode(ctx context.Context, requestID int64) error {
	db := s.DB.WithContext(ctx)
	pending, err := findPendingRequest(db, requestID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	now := s.GetNow()
	if !pending.isOpen(now) {
		return nil
	}

	code, err := generateCode()
	if err != nil {
		return err
	}
	message, err := renderMail(pending.Email, code, pending.ExpiresAt.Sub(now))
	if err != nil {
		return err
	}
	if err := db.Model(&pending).Update("code_hmac", s.Hasher.hashCode(pending.ID, code)).Error; err != nil {
		return fmt.Errorf("store code HMAC: %w", err)
	}
	if err := s.Mailer.Send(ctx, message); err != nil {
		return fmt.Errorf("send sign-in mail: %w", err)
	}
	if err := db.Model(&pending).Update("sent_at", s.GetNow()).Error; err != nil {
		return fmt.Errorf("mark sign-in mail as sent: %w", err)
	}
	return nil
}

func findPendingRequest(db *gorm.DB, requestID int64) (request, error) {
	var pending request
	err := db.Where("id = ? AND sent_at IS NULL", requestID).
		Where(`NOT EXISTS (SELECT FROM sign_in_requests AS newer
			WHERE newer.email = sign_in_requests.email AND newer.id > sign_in_requests.id)`).
		Take(&pending).Error
	if err != nil {
		return request{}, fmt.Errorf("read sign-in request %d: %w", requestID, err)
	}
	return pending, nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
