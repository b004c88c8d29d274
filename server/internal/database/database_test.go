package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenlark/server/internal/database"
	"evenlark/server/internal/servertest"
)

func TestOpen_MigratesOnceForConcurrentInstances(t *testing.T) {
	t.Parallel()
	databaseURL := servertest.CreateDatabase(t)
	namespaces := make([]string, 3)

	var instances sync.WaitGroup
	for index := range namespaces {
		instances.Go(func() {
			db, pool, err := database.Open(t.Context(), databaseURL, 2)
			if !assert.NoError(t, err) {
				return
			}
			defer pool.Close()
			namespaces[index], err = database.GetRedisNamespace(t.Context(), db)
			assert.NoError(t, err)
		})
	}
	instances.Wait()

	assert.NotEmpty(t, namespaces[0])
	assert.Equal(t, []string{namespaces[0], namespaces[0]}, namespaces[1:])
}
