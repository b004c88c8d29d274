// Package account creates and erases accounts and registers their key ids.
package account

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

var errKeyConflict = &httpapi.Error{
	Status:  http.StatusConflict,
	Code:    api.ErrorCodeKeyConflict,
	Message: "account already has a different keyId",
	Field:   "keyId",
}

// Account is one email address and the id of its recovery key.
type Account struct {
	ID    uuid.UUID
	Email string
	KeyID *string
}

// FindOrCreate returns the account of email, inserting it in the transaction tx
// if necessary. The row stays locked, so it cannot be erased before tx ends.
func FindOrCreate(tx *gorm.DB, email string) (Account, error) {
	account := Account{ID: uuid.New(), Email: email}
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"email"}),
	}
	if err := tx.Clauses(onConflict, clause.Returning{}).Create(&account).Error; err != nil {
		return Account{}, fmt.Errorf("upsert account: %w", err)
	}
	return account, nil
}

// Store updates and erases accounts.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// SetKeyID stores keyID unless the account has a different one.
func (s *Store) SetKeyID(ctx context.Context, accountID uuid.UUID, keyID string) error {
	var account Account
	result := s.db.WithContext(ctx).Model(&account).Clauses(clause.Returning{}).
		Where("id = ?", accountID).
		Update("key_id", gorm.Expr("COALESCE(key_id, ?)", keyID))
	switch {
	case result.Error != nil:
		return fmt.Errorf("update key id: %w", result.Error)
	case result.RowsAffected == 0:
		return httpapi.ErrUnauthorized
	case *account.KeyID != keyID:
		return errKeyConflict
	default:
		return nil
	}
}

// Delete erases the account. Foreign keys cascade to its sessions and counters;
// records and sign-in requests have none.
func (s *Store) Delete(ctx context.Context, accountID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Same lock order as code verification: the sign-in request, then the account.
		err := tx.Exec(`DELETE FROM sign_in_requests WHERE email = (SELECT email FROM accounts WHERE id = ?)`, accountID).Error
		if err != nil {
			return err
		}
		// This waits for the pushes in flight and blocks new ones, so the next statement sees every record.
		if err := tx.Where("id = ?", accountID).Delete(&Account{}).Error; err != nil {
			return err
		}
		return tx.Exec(`DELETE FROM records WHERE account_id = ?`, accountID).Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}
