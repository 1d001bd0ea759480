version: "2027.1"
