// Package session issues, checks and revokes bearer tokens.
package session

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenlark/server/internal/httpapi"
)

const lifetime = 365 * 24 * time.Hour

// Session is one signed-in device.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// Service owns the sessions table and the tokens that name its rows.
type Service struct {
	db     *gorm.DB
	secret []byte
	parser *jwt.Parser
	getNow func() time.Time
}

// NewService returns a Service that signs tokens with secret.
func NewService(db *gorm.DB, secret string, getNow func() time.Time) *Service {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(getNow),
	)
	return &Service{db: db, secret: []byte(secret), parser: parser, getNow: getNow}
}

// Create inserts a session in the transaction tx and returns it with its token.
func (s *Service) Create(tx *gorm.DB, accountID uuid.UUID) (Session, string, error) {
	session := Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: s.getNow().Add(lifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Session{}, "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Session{}, "", fmt.Errorf("sign token: %w", err)
	}
	return session, token, nil
}

// Authenticate returns the live session that token names, or
// httpapi.ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := s.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return Session{}, httpapi.ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, httpapi.ErrUnauthorized
	}
	return s.FindLive(ctx, sessionID)
}

// FindLive returns httpapi.ErrUnauthorized only if the session is revoked or
// expired. A database failure is a different error, because a 401 signs the
// device out.
func (s *Service) FindLive(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	// Every request runs this, so it skips GORM's query building and reflection.
	session := Session{ID: sessionID}
	err := s.db.WithContext(ctx).
		Raw(`SELECT account_id, expires_at FROM sessions WHERE id = ? AND expires_at > ?`, sessionID, s.getNow()).
		Row().Scan(&session.AccountID, &session.ExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Session{}, httpapi.ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// Revoke deletes session.
func (s *Service) Revoke(ctx context.Context, session Session) error {
	return s.deleteWhere(ctx, "account_id = ? AND id = ?", session.AccountID, session.ID)
}

// RevokeOthers deletes the account's sessions except session.
func (s *Service) RevokeOthers(ctx context.Context, session Session) error {
	return s.deleteWhere(ctx, "account_id = ? AND id <> ?", session.AccountID, session.ID)
}

// DeleteExpired deletes the sessions whose tokens have expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.deleteWhere(ctx, "expires_at <= ?", s.getNow())
}

func (s *Service) deleteWhere(ctx context.Context, condition string, values ...any) error {
	if err := s.db.WithContext(ctx).Where(condition, values...).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}
