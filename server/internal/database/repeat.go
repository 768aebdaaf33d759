package database

import "gorm.io/gorm"

// RepeatUntilDone runs a statement that changes a bounded number of rows until it changes none.
func RepeatUntilDone(db *gorm.DB, statement string, values ...any) error {
	for {
		if result := db.Exec(statement, values...); result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
	}
}
