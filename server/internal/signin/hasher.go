package signin

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/netip"
)

// One subscriber usually controls a whole IPv6 /64.
const ipv6PrefixBits = 64

// Hasher computes the HMACs that are stored in place of codes and client IPs.
// Both have too few possible values for an unkeyed hash to hide them.
type Hasher struct {
	key []byte
}

// NewHasher derives its key from secret, so that no HMAC is a valid JWT signature.
func NewHasher(secret string) Hasher {
	return Hasher{key: computeHMAC([]byte(secret), "evenlark sign-in key")}
}

func (h Hasher) hashCode(requestID int64, code string) []byte {
	return computeHMAC(h.key, fmt.Sprintf("code:%d:%s", requestID, code))
}

func (h Hasher) hashClientIP(clientIP string) []byte {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return computeHMAC(h.key, "ip:"+clientIP)
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
