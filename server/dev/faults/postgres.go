package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"net"
	"net/url"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/clock"
	"talewick/server/internal/database"
)

const (
	// applicationName distinguishes the instances' connections from this process's.
	applicationName           = "talewick_faults_instance"
	verifierConnectionCount   = 4
	directStatementTimeout    = time.Minute
	databaseNameSuffixLength  = 8
	terminateConnectionsQuery = `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = ?`
)

// postgresDatabase is an empty database that exists for one run. The instances reach it through the proxy.
type postgresDatabase struct {
	name string
	// db bypasses the proxy.
	db    *gorm.DB
	proxy proxy
}

// startPostgres creates the database and returns the URL that leads to it through a proxy on proxyAddress.
func (c *cluster) startPostgres(ctx context.Context, proxyAddress string) (proxiedURL string, err error) {
	server, err := database.ParseURL(*postgresURL)
	if err != nil {
		return "", err
	}
	databaseURL, err := url.Parse(*postgresURL)
	if err != nil {
		return "", fmt.Errorf("invalid -postgres: %w", err)
	}
	admin, err := c.openDatabase(databaseURL)
	if err != nil {
		return "", err
	}
	name := "talewick_faults_" + strings.ToLower(rand.Text()[:databaseNameSuffixLength])
	if err := admin.WithContext(ctx).Exec("CREATE DATABASE " + name + " TEMPLATE template0 ENCODING 'UTF8'").Error; err != nil {
		return "", err
	}
	c.addCleanup(func() {
		if err := admin.Exec("DROP DATABASE " + name + " WITH (FORCE)").Error; err != nil {
			log.Printf("drop database %s: %v", name, err)
		}
	})

	c.postgres.name, databaseURL.Path = name, name
	if c.postgres.db, err = c.openDatabase(databaseURL); err != nil {
		return "", err
	}
	c.postgres.proxy = proxy{address: proxyAddress, targetAddress: net.JoinHostPort(server.Host, strconv.Itoa(int(server.Port)))}
	if err := c.postgres.proxy.start(ctx); err != nil {
		return "", err
	}
	c.addCleanup(func() { c.postgres.proxy.stop() })

	query := databaseURL.Query()
	query.Set("application_name", applicationName)
	databaseURL.Host, databaseURL.RawQuery = proxyAddress, query.Encode()
	return databaseURL.String(), nil
}

func (c *cluster) openDatabase(databaseURL *url.URL) (*gorm.DB, error) {
	config := database.Config{URL: databaseURL.String(), MaxConnections: verifierConnectionCount, StatementTimeout: directStatementTimeout}
	db, err := database.Open(config, clock.System{})
	if err == nil {
		c.addCleanup(func() { database.Close(db) })
	}
	return db, err
}

// terminateConnections ends the instances' backends, which send an error before they close their sockets.
func (d *postgresDatabase) terminateConnections(ctx context.Context) error {
	return d.db.WithContext(ctx).Exec(terminateConnectionsQuery, applicationName).Error
}

// dropConnections closes the instances' sockets with no error message, so a commit can succeed unacknowledged.
func (d *postgresDatabase) dropConnections(ctx context.Context) error {
	d.proxy.stop()
	return d.proxy.start(ctx)
}
