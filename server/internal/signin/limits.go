package signin

import (
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const (
	codeLimitWindow    = time.Hour
	failureLimitWindow = 24 * time.Hour
)

// getCodeLimitDelay returns how long until fewer than limit requests with value
// in column lie within the window, or 0 if that is so now.
func getCodeLimitDelay(tx *gorm.DB, column string, value any, limit int, now time.Time) (time.Duration, error) {
	var requestTimes []time.Time
	err := tx.Model(&request{}).
		Where(column+" = ? AND requested_at > ?", value, now.Add(-codeLimitWindow)).
		Order("requested_at DESC").Offset(limit-1).Limit(1).
		Pluck("requested_at", &requestTimes).Error
	if err != nil {
		return 0, fmt.Errorf("count sign-in requests by %s: %w", column, err)
	}
	if len(requestTimes) == 0 {
		return 0, nil
	}
	return requestTimes[0].Add(codeLimitWindow).Sub(now), nil
}

// getFailureLimitDelay returns how long until email has fewer than limit failed
// attempts within the window, or 0 if that is so now. An attempt is dated at
// its code's expiry, the latest time at which it can have happened.
func getFailureLimitDelay(tx *gorm.DB, email string, limit int, now time.Time) (time.Duration, error) {
	var failedRequests []request
	err := tx.Where("email = ? AND failed_attempt_count > 0 AND expires_at > ?", email, now.Add(-failureLimitWindow)).
		Order("expires_at DESC").Find(&failedRequests).Error
	if err != nil {
		return 0, fmt.Errorf("count failed attempts: %w", err)
	}
	failureCount := 0
	for _, failed := range failedRequests {
		failureCount += failed.FailedAttemptCount
		if failureCount >= limit {
			return failed.ExpiresAt.Add(failureLimitWindow).Sub(now), nil
		}
	}
	return 0, nil
}

func newRateLimitError(message string, retryAfter time.Duration) *httpapi.Error {
	return &httpapi.Error{
		Status:     http.StatusTooManyRequests,
		Code:       api.ErrorCodeRateLimited,
		Message:    message,
		RetryAfter: retryAfter,
	}
}
