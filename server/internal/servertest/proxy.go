package servertest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback TCP connections, so that a test can cut its own
// server off from a service that other tests share.
type Proxy struct {
	listener net.Listener
	target   string

	mutex         sync.Mutex
	isInterrupted bool
	connections   []net.Conn
}

func startProxy(t testing.TB, target string) *Proxy {
	t.Helper()
	proxy := &Proxy{listener: listenOnLoopback(t), target: target}
	go func() {
		for {
			client, err := proxy.listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	}()
	t.Cleanup(func() {
		proxy.Interrupt()
		require.NoError(t, proxy.listener.Close())
	})
	return proxy
}

// Interrupt closes every connection, and each new one until Restore.
func (p *Proxy) Interrupt() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInterrupted = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Restore forwards new connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInterrupted = false
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	if !p.trackConnection(client) {
		return
	}
	upstream, err := new(net.Dialer).DialContext(context.Background(), "tcp", p.target)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}

func (p *Proxy) trackConnection(connection net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isInterrupted {
		p.connections = append(p.connections, connection)
	}
	return !p.isInterrupted
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
