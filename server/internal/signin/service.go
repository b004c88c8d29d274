package signin

import (
	"context"
	"crypto/hmac"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenlark/server/api"
	"evenlark/server/internal/account"
	"evenlark/server/internal/config"
	"evenlark/server/internal/httpapi"
	"evenlark/server/internal/session"
)

const enqueueTimeout = 10 * time.Second

var errInvalidCode = &httpapi.Error{
	Status:  http.StatusBadRequest,
	Code:    api.ErrorCodeInvalidCode,
	Message: "code is wrong, expired, used, superseded or out of attempts",
	Field:   "code",
}

// MailQueue schedules Sender.SendCode.
type MailQueue interface {
	EnqueueSignInMail(ctx context.Context, requestID int64) error
}

// Service accepts code requests and verifies codes.
type Service struct {
	DB       *gorm.DB
	Sessions *session.Service
	Queue    MailQueue
	Hasher   Hasher
	Limits   config.SignInLimits
	GetNow   func() time.Time
}

// RequestCode supersedes the earlier codes of email and queues a new one. It
// never reads accounts, so its response cannot reveal whether one exists.
func (s *Service) RequestCode(ctx context.Context, email, clientIP string) error {
	now := s.GetNow()
	created := request{
		Email:        email,
		ClientIPHMAC: s.Hasher.hashClientIP(clientIP),
		RequestedAt:  now,
		ExpiresAt:    now.Add(codeLifetime),
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.enforceCodeLimits(tx, created); err != nil {
			return err
		}
		return tx.Create(&created).Error
	})
	if err != nil {
		return fmt.Errorf("create sign-in request: %w", err)
	}

	// A row without a job would use up the limits and supersede a working code,
	// so a client disconnect must not interrupt what follows.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := s.Queue.EnqueueSignInMail(ctx, created.ID); err != nil {
		// A timed-out enqueue may have succeeded. A row that got a code stays, or
		// deleting it would erase failed attempts.
		deleteErr := s.DB.WithContext(ctx).Where("code_hmac IS NULL").Delete(&created).Error
		return httpapi.NewUnavailableError("mail queue", errors.Join(err, deleteErr))
	}
	return nil
}

func (s *Service) enforceCodeLimits(tx *gorm.DB, candidate request) error {
	if err := acquireLock(tx, lockClassAddress, candidate.Email); err != nil {
		return err
	}
	if err := acquireLock(tx, lockClassClientIP, hex.EncodeToString(candidate.ClientIPHMAC)); err != nil {
		return err
	}
	addressDelay, err := getCodeLimitDelay(tx, "email", candidate.Email, s.Limits.CodesPerAddressPerHour, candidate.RequestedAt)
	if err != nil {
		return err
	}
	ipDelay, err := getCodeLimitDelay(tx, "client_ip_hmac", candidate.ClientIPHMAC, s.Limits.CodesPerIPPerHour, candidate.RequestedAt)
	if err != nil {
		return err
	}
	if delay := max(addressDelay, ipDelay); delay > 0 {
		return newRateLimitError("too many codes requested for this email or client IP", delay)
	}
	return nil
}

// VerifyCode uses up the code and opens a session, creating the account if needed.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (api.Session, error) {
	var response api.Session
	var isMatch bool
	// A wrong code is not a transaction error, because its attempt must commit.
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		if isMatch, err = s.recordAttempt(tx, email, code); err != nil || !isMatch {
			return err
		}
		response, err = s.openSession(tx, email)
		return err
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("verify code: %w", err)
	}
	if !isMatch {
		return api.Session{}, errInvalidCode
	}
	return response, nil
}

func (s *Service) recordAttempt(tx *gorm.DB, email, code string) (isMatch bool, err error) {
	if err := acquireLock(tx, lockClassAddress, email); err != nil {
		return false, err
	}
	now := s.GetNow()
	delay, err := getFailureLimitDelay(tx, email, s.Limits.FailedAttemptsPerAddressPerDay, now)
	if err != nil {
		return false, err
	}
	if delay > 0 {
		return false, newRateLimitError("too many failed attempts for this email", delay)
	}

	newest, err := findNewestRequest(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil || !newest.isOpen(now) || newest.CodeHMAC == nil {
		return false, err
	}
	if !hmac.Equal(newest.CodeHMAC, s.Hasher.hashCode(newest.ID, code)) {
		return false, tx.Model(&newest).Update("failed_attempt_count", newest.FailedAttemptCount+1).Error
	}
	return true, tx.Model(&newest).Update("used_at", now).Error
}

func (s *Service) openSession(tx *gorm.DB, email string) (api.Session, error) {
	owner, err := account.FindOrCreate(tx, email)
	if err != nil {
		return api.Session{}, err
	}
	created, token, err := s.Sessions.Create(tx, owner.ID)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{Token: token, SessionID: created.ID.String(), AccountID: owner.ID.String(), KeyID: owner.KeyID}, nil
}

// DeleteExpired deletes the requests that no rate limit counts any longer.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.GetNow().Add(-failureLimitWindow)
	if err := s.DB.WithContext(ctx).Where("expires_at <= ?", cutoff).Delete(&request{}).Error; err != nil {
		return fmt.Errorf("delete expired sign-in requests: %w", err)
	}
	return nil
}
